// Design tokens. tailwind.config.js turns them into classes; SVG and icon props read them directly.

export const COLORS = {
  transparent: 'transparent',
  screen: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  divider: '#3A3A3C',
  scrim: 'rgba(0, 0, 0, 0.7)',
  accent: '#FF6978',
  primary: '#FFFFFF',
  secondary: '#98989D',
  /** Contrast is under 4.5:1, so never use it for text. */
  decoration: '#636366',
  success: '#4CD964',
  warning: '#FF9500',
  danger: '#FF3B30',
  /** 10% danger over the screen colour. Opaque, so red text keeps its contrast on cards. */
  dangerTint: '#1A0605',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONT_SIZES = {
  caption: 12,
  label: 13,
  small: 14,
  row: 15,
  body: 16,
  title: 17,
  heading: 18,
  large: 22,
} as const;

export const FONT_FAMILIES = {
  display: 'Inter-Bold',
  wordmark: 'Inter-Black',
  notation: 'Bravura',
} as const;

export const RADII = { input: 10, button: 14, card: 16, sheet: 20 } as const;

/** The margin on each side of a screen: `px-4`. */
export const GUTTER = 16;

/** Keeps the line under a focused field visible above the keyboard. */
export const KEYBOARD_CLEARANCE = 48;

export const TOUCH_TARGETS = { touch: 44, transport: 64, play: 72 } as const;

/** Caps system text scaling, which reaches 3.6 on iOS. */
export const MAX_FONT_SCALE = 2;

/** Caps it in buttons, which often stay in view and would leave little room for the content. */
export const MAX_BUTTON_FONT_SCALE = 1.5;

/** Caps it in controls that share a row and cannot wrap. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** Caps it in the transport and the song bar, whose sizes are fixed. */
export const MAX_TRANSPORT_FONT_SCALE = 1.15;
