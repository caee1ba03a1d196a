const fixedColors = {
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C5D4E4',
  onBrandBorder: '#5B7893',
  accent: '#F5A249',
  onAccent: '#0F2A44',
  star: '#D97A0B',
  backdrop: 'rgba(6, 16, 28, 0.6)',
  mediaBackground: '#06101C',
};

export const palettes = {
  light: {
    ...fixedColors,
    brand: '#0F3557',
    primary: '#0F3557',
    onPrimary: '#FFFFFF',
    accentText: '#9A4A06',
    accentTint: '#FEF1E1',
    background: '#F5F7FB',
    surface: '#FFFFFF',
    surfaceTint: '#EAF0F7',
    border: '#E1E7EF',
    inputBorder: '#8593A6',
    track: '#C5D4E4',
    text: '#0F2A44',
    textSecondary: '#566579',
    success: '#13714A',
    successTint: '#E3F5EC',
    danger: '#C0262D',
    dangerTint: '#FDEBEC',
    mapMarker: '#0F3557',
    mapArea: 'rgba(15, 53, 87, 0.16)',
  },
  dark: {
    ...fixedColors,
    brand: '#12304D',
    primary: '#A9CDF2',
    onPrimary: '#0B1622',
    accentText: '#F8BC7A',
    accentTint: '#3A2A15',
    background: '#0B1622',
    surface: '#152434',
    surfaceTint: '#1E3247',
    border: '#263B52',
    inputBorder: '#6B819A',
    track: '#3D5672',
    text: '#EEF3F9',
    textSecondary: '#A3B3C6',
    success: '#6FD6A4',
    successTint: '#12352A',
    danger: '#FF9A9E',
    dangerTint: '#41202A',
    mapMarker: '#F5A249',
    mapArea: 'rgba(245, 162, 73, 0.18)',
  },
};

/** Pairs of palette keys for badges, banners and icon tiles. */
export const tones = {
  neutral: {foreground: 'primary', background: 'surfaceTint'},
  muted: {foreground: 'textSecondary', background: 'surfaceTint'},
  accent: {foreground: 'accentText', background: 'accentTint'},
  success: {foreground: 'success', background: 'successTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
};

export const avatarPalette = ['#1F6F8B', '#6B4FBB', '#A3541B', '#2E6B4F', '#9C3D6B', '#3F5BA9'];

/** Colours of the Welcome illustration, which is always drawn on `brand`. */
export const skylineColors = {
  halo: 'rgba(255, 255, 255, 0.05)',
  building: '#27547E',
  wall: '#F5F7FB',
  glass: '#A9CDF2',
};
