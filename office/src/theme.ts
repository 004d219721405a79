import {alpha, colorsTuple, createTheme, darken, type CSSVariablesResolver} from '@mantine/core';
import {PALETTES, type Palette} from '@seamlane/contract';

const {light, dark} = PALETTES;

/** Components take these colour names: `primary`, `success`, `warning`, `danger` and `neutral`. */
export const theme = createTheme({
  primaryColor: 'primary',
  colors: {
    primary: colorsTuple(light.primary),
    success: colorsTuple(light.success),
    warning: colorsTuple(light.warning),
    danger: colorsTuple(light.danger),
    neutral: colorsTuple(light.mutedOnRaised),
  },
  fontFamily: '"Inter Variable", "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", sans-serif',
  headings: {
    fontWeight: '800',
    sizes: {
      h1: {fontSize: 'clamp(1.375rem, 4vw, 1.625rem)'},
      h2: {fontSize: '1.125rem'},
      h3: {fontSize: '1rem'},
    },
  },
  defaultRadius: 'md',
  radius: {md: '0.625rem', lg: '1rem'},
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Badge: {
      defaultProps: {variant: 'light', tt: 'none', fz: 'xs', h: 22, lts: 0},
      styles: {root: {flexShrink: 0}, label: {overflow: 'visible'}},
    },
    Card: {
      defaultProps: {
        withBorder: true,
        radius: 'lg',
        padding: 'lg',
        bg: 'var(--mantine-color-body)',
        bd: '1px solid var(--seamlane-card-border)',
      },
    },
    Input: {
      styles: {input: {backgroundColor: 'var(--mantine-color-body)', textOverflow: 'ellipsis'}},
    },
    Modal: {
      defaultProps: {radius: 'lg', padding: 'lg'},
      styles: {title: {fontSize: 18, fontWeight: 800, lineHeight: 1.3}},
    },
    Table: {
      defaultProps: {
        verticalSpacing: 'sm',
        borderColor: 'var(--seamlane-divider)',
      },
    },
    // A table that overflows shows its scrollbar and is reachable by keyboard.
    TableScrollContainer: {
      defaultProps: {
        scrollAreaProps: {type: 'auto', scrollbarSize: 8, viewportProps: {tabIndex: 0}},
      },
    },
    Tabs: {
      defaultProps: {color: 'var(--mantine-color-anchor)'},
      styles: {root: {'--tab-border-color': 'var(--seamlane-divider)'}},
    },
  },
});

function buildToneVariables(name: string, color: string) {
  return {
    [`--mantine-color-${name}-text`]: color,
    [`--mantine-color-${name}-outline`]: color,
    [`--mantine-color-${name}-light-color`]: color,
    [`--mantine-color-${name}-light`]: alpha(color, 0.08),
    [`--mantine-color-${name}-light-hover`]: alpha(color, 0.11),
  };
}

function buildPaletteVariables(palette: Palette) {
  return {
    '--seamlane-page': palette.page,
    '--seamlane-raised': palette.raised,
    '--seamlane-divider': palette.chip,
    '--seamlane-card-border': palette.cardBorder,
    '--mantine-color-body': palette.card,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.mutedOnRaised,
    '--mantine-color-placeholder': palette.muted,
    '--mantine-color-anchor': palette.primaryText,
    '--mantine-color-error': palette.danger,
    '--mantine-color-disabled': palette.chip,
    '--mantine-color-disabled-color': palette.muted,
    '--mantine-color-default': palette.card,
    '--mantine-color-default-hover': palette.raised,
    '--mantine-color-primary-filled-hover': darken(palette.primary, 0.12),
    ...buildToneVariables('primary', palette.primaryText),
    ...buildToneVariables('success', palette.success),
    ...buildToneVariables('warning', palette.warning),
    ...buildToneVariables('danger', palette.danger),
    ...buildToneVariables('neutral', palette.mutedOnRaised),
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  // Mantine draws dark surfaces and borders from these shades.
  variables: {
    '--mantine-color-dark-4': dark.inputBorder,
    '--mantine-color-dark-5': dark.raised,
    '--mantine-color-dark-6': dark.card,
    '--mantine-color-dark-7': dark.page,
    '--mantine-color-dark-8': dark.page,
  },
  light: buildPaletteVariables(light),
  dark: buildPaletteVariables(dark),
});
