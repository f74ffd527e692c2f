export const spacingScale = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { tile: 12, field: 14, button: 16, card: 20, sheet: 28, pill: 999 };

/** Heights are applied as minimums, so that enlarged text fits. */
export const sizes = {
  touchTarget: 44,
  control: 54,
  chip: 36,
  tile: 40,
  largeTile: 56,
  rowPadding: 14,
};

export const motion = { pressScale: 0.97, pressMs: 90, sheetMs: 260, pulseMs: 800 };
