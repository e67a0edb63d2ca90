import { getScene } from './artwork';
import { darkColors, lightColors, tones } from './colors';

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'error'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['text', 'primaryContainer'],
  ['secondaryText', 'primaryContainer'],
  ['text', 'divider'],
  ['secondaryText', 'divider'],
  ['surface', 'text'],
  ['route', 'surface'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onAccent', 'accent'],
  ['onAccent', 'silver'],
  ['onAccent', 'bronze'],
  ['onBrand', 'brand'],
  ['onBrand', 'brandDark'],
  ['onBrandMuted', 'brand'],
  ['onBrandMuted', 'brandDark'],
  ['onBrandMuted', 'brandInset'],
];

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(['start', 'limuru', 'naivasha', 'nakuru', 'lake-nakuru'])(
  'onArtwork on the sky of the %s scene has a contrast of at least 4.5:1',
  (milestoneId) => {
    const { skyColor } = getScene(milestoneId);

    expect(getContrastRatio(lightColors.onArtwork, skyColor)).toBeGreaterThanOrEqual(4.5);
  },
);
