/** Every text colour here measures 4.9:1 or more on its tint, on the page and on white. */
export const palette = {
  page: '#FFF8EE',
  card: '#FFFFFF',
  text: '#241F3A',
  quiet: '#5F5978',
  /** The edge of something that can be tapped. */
  outline: '#8B84A8',
  /** Decorative edges and empty tracks. */
  hairline: '#E6DDCE',
  scrim: 'rgba(36, 31, 58, 0.55)',
  sunny: '#FFC83D',
} as const;

export const tones = {
  accent: { strong: '#5A43D0', tint: '#ECE7FF' },
  verbal: { strong: '#9A4A00', tint: '#FFE7C7' },
  nonverbal: { strong: '#145DB8', tint: '#DCEBFF' },
  quantitative: { strong: '#9C2681', tint: '#FCE1F4' },
  right: { strong: '#14733A', tint: '#DCF5E3' },
  wrong: { strong: '#BE2626', tint: '#FFE4E1' },
} as const;

export type ToneName = keyof typeof tones;
