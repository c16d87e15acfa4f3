export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24, xl: 32 } as const;

export const radius = { tag: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const size = { touch: 44, control: 55, search: 50, tabBar: 60, icon: 24 } as const;

export const typeScale = {
  display: { fontSize: 56, lineHeight: 62, letterSpacing: -1.5, bold: true },
  title: { fontSize: 32, lineHeight: 40, letterSpacing: -0.6, bold: true },
  headline: { fontSize: 26, lineHeight: 34, letterSpacing: -0.4, bold: true },
  heading: { fontSize: 22, lineHeight: 30, letterSpacing: -0.2, bold: true },
  button: { fontSize: 17, lineHeight: 24, letterSpacing: 0, bold: true },
  strong: { fontSize: 16, lineHeight: 22, letterSpacing: 0, bold: true },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0, bold: false },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, bold: true },
  detail: { fontSize: 14, lineHeight: 20, letterSpacing: 0, bold: false },
  section: { fontSize: 12, lineHeight: 18, letterSpacing: 1, bold: true },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, bold: true },
} as const;

export type TextVariant = keyof typeof typeScale;

/** How far the phone's text size may enlarge type. Small type grows most, and never overtakes large. */
export const mostGrowth = (fontSize: number): number => 0.75 + 15 / fontSize;

export const spring = { mass: 1, damping: 22, stiffness: 220 } as const;

export const PRESSED_OPACITY = 0.7;
