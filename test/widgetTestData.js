const updatedAt = Date.parse('2026-10-21T17:42:00Z');

export const WIDGET_SNAPSHOTS = [
  { month: '2026-10', hours: 192.5, shiftsDone: 16, receivableCents: 3_352_420, updatedAt },
  { month: '2026-11', hours: 0, shiftsDone: 0, receivableCents: 4_552_420, updatedAt },
];

/** Returns the `text` props of a widget's serialized tree, in order. */
export function listWidgetTexts(node) {
  if (!node) return [];
  const children = [node.children ?? node.props.children].flat();
  const texts = node.props.text ? [node.props.text.replace('\u00a0', ' ')] : [];
  return [...texts, ...children.flatMap(listWidgetTexts)];
}
