import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { ColorScheme } from '~/constants/colors';
import type { WidgetContent, WidgetFigure, WidgetPalette } from '~/widgets/widgetContent';

/** Empty for WidgetKit's placeholder entry. */
export interface IosWidgetProps {
  content?: WidgetContent;
  palettes?: Record<ColorScheme, WidgetPalette>;
}

/**
 * Compiled to a string that runs in the widget extension. It can reference only its parameters
 * and `@expo/ui`, so its helpers are nested and avoid syntax that needs a Babel runtime helper.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const content = props.content;
  if (!content || !props.palettes) {
    return (
      <VStack modifiers={[containerBackground('clear', 'widget')]}>
        <Spacer />
      </VStack>
    );
  }
  const palette = props.palettes[environment.colorScheme ?? 'light'];

  function renderLine(text: string, size: number, weight: 'regular' | 'bold', color: string) {
    const modifiers = [
      font({ size, weight }),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(0.5),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderFigure(figure: WidgetFigure, size: number) {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderLine(figure.value, size, 'bold', palette.text)}
        {renderLine(figure.label, 12, 'regular', palette.textMuted)}
      </VStack>
    );
  }

  function renderReceivable(figure: WidgetFigure, size: number) {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderLine(figure.label, 12, 'regular', palette.textMuted)}
        {renderLine(figure.value, size, 'bold', palette.primaryText)}
      </VStack>
    );
  }

  const title = renderLine(content.title, 15, 'bold', palette.text);
  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
    containerBackground(palette.background, 'widget'),
    accessibilityLabel(content.accessibilityLabel),
  ];

  if (content.kind === 'message') {
    return (
      <VStack alignment="leading" modifiers={rootModifiers}>
        {title}
        <Spacer />
        <Text modifiers={[font({ size: 14 }), foregroundStyle(palette.textMuted)]}>
          {content.message}
        </Text>
      </VStack>
    );
  }

  if (environment.widgetFamily === 'systemSmall') {
    return (
      <VStack alignment="leading" spacing={4} modifiers={rootModifiers}>
        {title}
        <HStack spacing={12}>
          {renderFigure(content.hours, 18)}
          {renderFigure(content.shifts, 18)}
        </HStack>
        <Spacer />
        {renderReceivable(content.receivable, 22)}
      </VStack>
    );
  }

  return (
    <HStack spacing={12} modifiers={rootModifiers}>
      <VStack alignment="leading">
        {title}
        <Spacer />
        {renderReceivable(content.receivable, 30)}
      </VStack>
      <Spacer />
      <VStack alignment="leading">
        {renderFigure(content.hours, 24)}
        <Spacer />
        {renderFigure(content.shifts, 24)}
      </VStack>
    </HStack>
  );
}
