import {avatarPalette, palettes, tones} from '~theme';

// WCAG 2.2 level AA: success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const combinePairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

const TEXT_PAIRS = [
  ...combinePairs(
    ['text', 'textSecondary', 'accentText', 'success', 'danger'],
    ['background', 'surface'],
  ),
  ...combinePairs(['text'], ['surfaceTint', 'successTint']),
  ...combinePairs(['onBrand', 'onBrandSecondary'], ['brand']),
  ...Object.values(tones).map(({foreground, background}) => [foreground, background]),
  ['onBrand', 'mediaBackground'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

const GRAPHIC_PAIRS = [
  ['inputBorder', 'surface'],
  ['star', 'surface'],
  ['accent', 'brand'],
  ['primary', 'track'],
];

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s meets AA', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(GRAPHIC_PAIRS)('a %s graphic on %s meets AA', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });

  test.each(avatarPalette)('initials on %s meet AA', avatarColor => {
    expect(getContrastRatio(colors.onBrand, avatarColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('both palettes have the same tokens', () => {
  expect(Object.keys(palettes.dark).sort()).toEqual(Object.keys(palettes.light).sort());
});
