/** @jsxImportSource react */
import { StyleSheet, Text, View } from 'react-native';

import type { Hue } from '~/constants/colors';
import type { ShiftState } from '~/domain/shifts/shiftState';

interface ShiftChipProps {
  code: string;
  periodCode?: string;
  state: ShiftState;
  hue: Hue;
  fontSize: number;
}

/**
 * Decorative: the day's label reads its shifts. A month has dozens of chips, so the pragma above
 * leaves out NativeWind's wrapper around each element, and `className` has no effect here.
 */
export function ShiftChip({ code, periodCode, state, hue, fontSize }: ShiftChipProps) {
  const isFilled = state === 'worked' || state === 'open';
  return (
    <View
      style={[
        styles.chip,
        isFilled
          ? { backgroundColor: hue.tint, borderColor: hue.tint }
          : { borderColor: state === 'transferred' ? hue.tint : `${hue.text}66` },
        state === 'unconfirmed' && styles.unconfirmed,
      ]}>
      <View
        style={[styles.dot, { borderColor: hue.text }, isFilled && { backgroundColor: hue.text }]}
      />
      <Text
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[
          styles.code,
          { color: hue.text, fontSize },
          state === 'transferred' && styles.transferred,
        ]}>
        {code}
        {periodCode ? <Text style={styles.period}>{`\u2009${periodCode}`}</Text> : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1.5,
    height: 19,
    borderRadius: 6,
    borderWidth: 1,
  },
  unconfirmed: { borderStyle: 'dashed' },
  dot: { width: 5, height: 5, borderRadius: 3, borderWidth: 1 },
  code: { flexShrink: 1, fontWeight: '700' },
  period: { fontWeight: '500' },
  transferred: { textDecorationLine: 'line-through' },
});
