export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {control: 10, card: 14, header: 20, sheet: 24, round: 999};

export const sizes = {
  touchTarget: 44,
  control: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  avatarLarge: 72,
  progressTrack: 4,
  mapPreview: 140,
  illustrationSmall: 72,
  illustration: 160,
};

export const shadows = {
  card: '0 1px 3px rgba(15, 42, 68, 0.07)',
  floating: '0 6px 16px rgba(15, 42, 68, 0.22)',
};

export const opacities = {pressed: 0.7, disabled: 0.45};

export const TRANSITION_DURATION_MS = 200;
