/** The app's colours, as far as they survive an office's black-and-white printer. */
export const ink = {
  text: '#111827',
  muted: '#4B5563',
  accent: '#0F7A3D',
  tint: '#E4F5EC',
  rule: '#C9CED6',
  grid: '#8A929E',
  alert: '#B3261E',
  barcode: '#000000',
};

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };
