import {PALETTES, type Palette} from '@seamlane/contract';
import {Platform} from 'react-native';

export const GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;

/** Chinese text falls back to the system's font. */
export const FONT_FAMILY = Platform.select({
  web: '"Inter Variable", "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", sans-serif',
  default: 'Inter',
});

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  /** The text and icon colour of each tone. */
  tones: Record<Tone, string>;
  cardShadow: string;
}

/** Appends an alpha channel to a six-digit hex colour. The default is the 8% tint behind icons. */
export function applyOpacity(color: string, opacity = 0.08): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function createTheme(scheme: Theme['scheme']): Theme {
  const colors = PALETTES[scheme];
  const {primaryText, success, warning, danger, mutedOnRaised} = colors;
  return {
    scheme,
    colors,
    tones: {primary: primaryText, success, warning, danger, neutral: mutedOnRaised},
    cardShadow: `0 2px 5px ${applyOpacity(colors.shadow, 0.05)}`,
  };
}

export const THEMES = {light: createTheme('light'), dark: createTheme('dark')};
