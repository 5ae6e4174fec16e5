import { DEFAULT_ACCENT } from '@conference/domain/programme/records';
import { createTheme, type CSSVariablesResolver, type MantineColorsTuple } from '@mantine/core';

const FONT = "'Fira Sans', system-ui, sans-serif";

// prettier-ignore
const accent: MantineColorsTuple = [
  '#e9f2fc', '#d3e4f8', '#a8c9f0', '#8bbaf0', '#79b0ee', '#2a76c4', DEFAULT_ACCENT, '#094c8f', '#0a3c70', '#0b2c50',
];
// prettier-ignore
const dark: MantineColorsTuple = [
  '#eef1f5', '#c9cfd8', '#a3acb9', '#a3acb9', '#323943', '#282e37', '#1f242b', '#14171c', '#101318', '#0b0d11',
];
// prettier-ignore
const red: MantineColorsTuple = [
  '#fdeeec', '#fadad7', '#ffb9b2', '#ff9d94', '#ff9d94', '#cf4036', '#b3261e', '#961f18', '#7a1913', '#4a1512',
];

export const theme = createTheme({
  fontFamily: FONT,
  headings: {
    fontFamily: FONT,
    fontWeight: '600',
    sizes: { h1: { fontSize: '1.625rem' }, h2: { fontSize: '1.125rem' }, h3: { fontSize: '1rem' } },
  },
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem' },
  colors: { accent, dark, red },
  primaryColor: 'accent',
  primaryShade: 6,
  defaultRadius: 6,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Modal: { defaultProps: { transitionProps: { duration: 0 } } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'description', 'input', 'error'] } },
  },
});

const roles = {
  light: { band: '#f0f2f5', line: '#d9dde3', outline: '#7a8390', ink: '#14181f', muted: '#565f6c' },
  dark: { band: '#1f242b', line: '#323943', outline: '#7c8694', ink: '#eef1f5', muted: '#a3acb9' },
};
const hues = {
  light: { accent: accent[6], tint: accent[0], masthead: accent[8], danger: red[6], 'danger-tint': red[0] },
  dark: { accent: accent[3], tint: '#16283d', masthead: accent[9], danger: red[3], 'danger-tint': '#38191a' },
};
const status = {
  light: { warning: '#7a4d00', success: '#17663a' },
  dark: { warning: '#f0c062', success: '#7fd6a2' },
};

function variablesFor(scheme: 'light' | 'dark'): Record<string, string> {
  const colours = { ...roles[scheme], ...hues[scheme], ...status[scheme] };
  return {
    ...Object.fromEntries(Object.entries(colours).map(([role, colour]) => [`--${role}`, colour])),
    '--mantine-color-text': colours.ink,
    '--mantine-color-dimmed': colours.muted,
    '--mantine-color-placeholder': colours.muted,
    '--mantine-color-error': colours.danger,
    '--mantine-color-anchor': colours.accent,
    '--mantine-color-default-border': colours.outline,
  };
}

/** Gives styles the colour roles of LOOK.md as `var(--band)`, `var(--muted)` and so on. */
export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesFor('light'),
  dark: variablesFor('dark'),
});
