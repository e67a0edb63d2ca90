/** Artwork, postcards and the green header band look the same in both themes. */
const fixedColors = {
  accent: '#F5B335',
  onAccent: '#17211B',
  silver: '#D5D9DD',
  bronze: '#E6B388',
  brand: '#1F6B45',
  brandDark: '#14452F',
  onBrand: '#FFFFFF',
  onBrandMuted: '#E3F1E7',
  brandInset: '#2E7551',
  brandOutline: '#8FB5A2',
  onArtwork: '#17211B',
  artworkControl: '#FFFFFFE6',
};

export const lightColors = {
  ...fixedColors,
  background: '#F5F5F0',
  surface: '#FFFFFF',
  text: '#17211B',
  secondaryText: '#5C665F',
  divider: '#E3E5DE',
  outline: '#858F88',
  primary: '#1F6B45',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F1E7',
  chartBar: '#BCD3C7',
  route: '#C4451F',
  notice: '#FDF1D6',
  onNotice: '#6B4700',
  info: '#DCEBFA',
  onInfo: '#14508C',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE9E7',
  coral: '#FDE3D6',
  onCoral: '#8F2F10',
  violet: '#EAE2FB',
  onViolet: '#553399',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  background: '#101613',
  surface: '#1B231E',
  text: '#ECF1EC',
  secondaryText: '#A3AFA7',
  divider: '#2E3932',
  outline: '#75827A',
  primary: '#7FD1A0',
  onPrimary: '#0B2A19',
  primaryContainer: '#1F3A2B',
  chartBar: '#395745',
  route: '#FF8A5C',
  notice: '#3A2F14',
  onNotice: '#FBD98A',
  info: '#16324F',
  onInfo: '#A9CFF5',
  error: '#F2B8B5',
  onError: '#601410',
  errorContainer: '#42201D',
  coral: '#4A2416',
  onCoral: '#FFBFA3',
  violet: '#31264F',
  onViolet: '#D0BFF8',
};

/** Tinted backgrounds, each with the colour of its text and icons. */
export const tones = {
  positive: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'background', foreground: 'secondaryText' },
  notice: { background: 'notice', foreground: 'onNotice' },
  info: { background: 'info', foreground: 'onInfo' },
  error: { background: 'errorContainer', foreground: 'error' },
  brand: { background: 'brandInset', foreground: 'onBrand' },
  coral: { background: 'coral', foreground: 'onCoral' },
  violet: { background: 'violet', foreground: 'onViolet' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
