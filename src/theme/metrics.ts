export const GUTTER = 20;
export const CARD_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 56;

export const RADII = { chip: 12, field: 16, card: 20, hero: 28, pill: 999 };

export const SHADOWS = {
  card: '0 4px 12px rgba(0, 0, 0, 0.04)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.14)',
};
