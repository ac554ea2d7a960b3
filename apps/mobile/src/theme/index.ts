export const colors = {
  /** For fills, rings and charts. Too light for text. */
  accent: '#1FAE64',
  /** For text, and behind white text. */
  accentInk: '#0F7A3D',
  accentTint: '#E4F5EC',
  accentSoft: '#8FD9AE',
  gold: '#D4A64A',
  ink: '#111827',
  inkSoft: '#6B7280',
  inkOnTint: '#4B5563',
  danger: '#B3261E',
  page: '#F7FAF8',
  white: '#FFFFFF',
  hairline: '#E5E7EB',
  fieldBorder: '#D1D5DB',
  well: '#F0F2F1',
  nightCard: '#0E2A1E',
  nightBorder: '#1B3B2C',
  charcoal: '#1C1C1E',
  scrim: '#04140D80',
} as const;
export type ColorName = keyof typeof colors;

export const gradients = {
  button: ['#148546', colors.accentInk],
  night: ['#123F2E', '#04140D'],
} as const;

export interface Sky {
  gradient: readonly [string, string];
  glow: string;
}

/** The sky in the hours before each prayer, dark enough for white text. */
export const skiesBefore = {
  fajr: { gradient: ['#0A1230', '#1B2A5B'], glow: '#6C7FD8' },
  dhuhr: { gradient: ['#0B5A8F', '#1372A8'], glow: '#8FB8C9' },
  asr: { gradient: ['#124A9C', '#1C64C4'], glow: '#5EA2EE' },
  maghrib: { gradient: ['#7C3A0C', '#A85310'], glow: '#F0A53C' },
  isha: { gradient: ['#2E1A52', '#7A2E46'], glow: '#D9664A' },
} as const satisfies Record<string, Sky>;

/** A status's text colour, and the tint that it sits on. */
export const tones = {
  good: { ink: colors.accentInk, tint: colors.accentTint },
  waiting: { ink: '#8A5F00', tint: '#FBF2DE' },
  info: { ink: '#1D4ED8', tint: '#EAF1FE' },
  bad: { ink: colors.danger, tint: '#FCEDED' },
  neutral: { ink: colors.inkOnTint, tint: colors.well },
} as const;
export type Tone = keyof typeof tones;

export const radii = { tile: 14, card: 20, sheet: 28, header: 36, full: 999 } as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const sizes = { target: 44, control: 54, topBar: 68, connectionBar: 44, pageWidth: 560 } as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subtitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 10px #0B3D2E0D' },
  raised: { boxShadow: '0 6px 16px #0B3D2E1F' },
} as const;

/** How far a skeleton fades, and how long each way takes. */
export const pulse = { opacity: 0.4, ms: 700 } as const;
