'use no memo';

import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import type { WidgetContent, WidgetFigure, WidgetPalette } from '~/widgets/widgetContent';

const MEDIUM_MIN_WIDTH_DP = 250;

interface LineProps {
  text: string;
  fontSize: number;
  color: string;
  isBold?: boolean;
}

interface FigureProps {
  figure: WidgetFigure;
  fontSize: number;
  palette: WidgetPalette;
}

interface SummaryProps {
  content: Extract<WidgetContent, { kind: 'summary' }>;
  palette: WidgetPalette;
}

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

/** Shrinks to fit, because the launcher sets the widget's size. */
function Line({ text, fontSize, color, isBold }: LineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={{
        width: 'match_parent',
        height: Math.round(fontSize * 1.35),
        fontSize,
        fontWeight: isBold ? 'bold' : 'normal',
        color: color as HexColor,
        adjustsFontSizeToFit: true,
      }}
    />
  );
}

function Figure({ figure, fontSize, palette }: FigureProps) {
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <Line text={figure.value} fontSize={fontSize} color={palette.text} isBold />
      <Line text={figure.label} fontSize={12} color={palette.textMuted} />
    </FlexWidget>
  );
}

function Receivable({ figure, fontSize, palette }: FigureProps) {
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <Line text={figure.label} fontSize={12} color={palette.textMuted} />
      <Line text={figure.value} fontSize={fontSize} color={palette.primaryText} isBold />
    </FlexWidget>
  );
}

function SmallSummary({ content, palette }: SummaryProps) {
  return (
    <FlexWidget style={{ ...FILL_PARENT, justifyContent: 'space-between' }}>
      <Line text={content.title} fontSize={15} color={palette.text} isBold />
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 8 }}>
        <FlexWidget style={{ width: 0, flex: 4 }}>
          <Figure figure={content.hours} fontSize={18} palette={palette} />
        </FlexWidget>
        <FlexWidget style={{ width: 0, flex: 3 }}>
          <Figure figure={content.shifts} fontSize={18} palette={palette} />
        </FlexWidget>
      </FlexWidget>
      <Receivable figure={content.receivable} fontSize={22} palette={palette} />
    </FlexWidget>
  );
}

function MediumSummary({ content, palette }: SummaryProps) {
  const column = { width: 0, height: 'match_parent', justifyContent: 'space-between' } as const;
  return (
    <FlexWidget style={{ ...FILL_PARENT, flexDirection: 'row', flexGap: 12 }}>
      <FlexWidget style={{ ...column, flex: 2 }}>
        <Line text={content.title} fontSize={15} color={palette.text} isBold />
        <Receivable figure={content.receivable} fontSize={30} palette={palette} />
      </FlexWidget>
      <FlexWidget style={{ ...column, flex: 1 }}>
        <Figure figure={content.hours} fontSize={24} palette={palette} />
        <Figure figure={content.shifts} fontSize={24} palette={palette} />
      </FlexWidget>
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  content: WidgetContent;
  palette: WidgetPalette;
  widthDp: number;
}

export function AndroidWidget({ content, palette, widthDp }: AndroidWidgetProps) {
  const Summary = widthDp < MEDIUM_MIN_WIDTH_DP ? SmallSummary : MediumSummary;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content.accessibilityLabel}
      style={{
        ...FILL_PARENT,
        padding: 14,
        borderRadius: 20,
        backgroundColor: palette.background as HexColor,
      }}>
      {content.kind === 'summary' ? (
        <Summary content={content} palette={palette} />
      ) : (
        <FlexWidget style={{ ...FILL_PARENT, justifyContent: 'space-between' }}>
          <Line text={content.title} fontSize={15} color={palette.text} isBold />
          <TextWidget
            text={content.message}
            style={{ fontSize: 14, color: palette.textMuted as HexColor }}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
