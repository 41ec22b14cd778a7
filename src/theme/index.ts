export { palette, tones, type ToneName } from './palette';

export const space = { xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

export const columnWidth = { narrow: 560, wide: 1080 } as const;

export const fonts = { regular: 'Lexend_400Regular', strong: 'Lexend_600SemiBold' } as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = {
  display: face(fonts.strong, 44, 52),
  headline: face(fonts.strong, 28, 34),
  title: face(fonts.strong, 22, 28),
  heading: face(fonts.strong, 18, 23),
  body: face(fonts.regular, 16, 22),
  strong: face(fonts.strong, 16, 22),
  small: face(fonts.regular, 14, 19),
  label: face(fonts.strong, 14, 19),
  caption: face(fonts.regular, 12, 14),
} as const;

export const MAX_FONT_SCALE = 2;

/** As in the iOS and Android type ramps, large styles grow less than body text. */
export const maxFontScales: Record<keyof typeof typeScale, number> = {
  display: 1.2,
  headline: 1.4,
  title: 1.6,
  heading: 1.8,
  body: MAX_FONT_SCALE,
  strong: MAX_FONT_SCALE,
  small: MAX_FONT_SCALE,
  label: MAX_FONT_SCALE,
  // Keeps two captioned options side by side in a 320 dp window.
  caption: 1.5,
};

export const springs = {
  pop: { damping: 11, stiffness: 260, mass: 0.7 },
  settle: { damping: 16, stiffness: 170, mass: 0.9 },
} as const;
