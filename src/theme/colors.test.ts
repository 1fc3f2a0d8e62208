import { COLORS_BY_SCHEME, type ColorToken } from './colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: [foreground: ColorToken, background: ColorToken][] = [
  ['text', 'accentSurface'],
  ['text', 'dangerSurface'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'accentSurface'],
  ['accentText', 'background'],
  ['accentText', 'accentSurface'],
  ['success', 'successSurface'],
  ['danger', 'dangerSurface'],
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['onInverse', 'danger'],
];

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s palette', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
