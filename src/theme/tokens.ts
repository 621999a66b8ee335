export const typography = {
  display: { fontSize: 36, lineHeight: 40, fontWeight: '700' },
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof typography;

export const layout = {
  screenMargin: 18,
  indentWidth: 28,
  /** From the screen's edge to the text of a row with a tile. */
  rowTextInset: 66,
  /** On a tablet or in landscape, content is centered at this width. */
  maxContentWidth: 680,
  minBottomOffset: 16,
  minTargetSize: 44,
  bottomBarHeight: 60,
} as const;

export const radii = {
  tile: 10,
  swipeAction: 12,
  selection: 14,
  card: 16,
  draggedRow: 18,
  dialog: 24,
  sheet: 32,
  pill: 999,
} as const;

export const motion = {
  durationShort: 120,
  durationMedium: 220,
  layoutSpring: { mass: 0.6, stiffness: 380, damping: 24 },
} as const;
