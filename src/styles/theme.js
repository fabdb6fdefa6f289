import { palette } from '../../domain/palette';

export const colors = { ...palette, scrim: 'rgba(17, 24, 39, 0.5)', onDarkBar: '#D1D5DB', clear: 'transparent' };

/** A text colour's name and the tint that it stands on, for badges, notices and icon discs. */
export const tones = {
  neutral: { color: 'onQuiet', tint: colors.quiet },
  accent: { color: 'accent', tint: colors.accentTint },
  success: { color: 'success', tint: colors.successTint },
  warning: { color: 'warning', tint: colors.warningTint },
  danger: { color: 'danger', tint: colors.dangerTint },
  info: { color: 'info', tint: colors.infoTint },
};

export const chartColors = {
  main: colors.accent,
  soft: colors.accentSoft,
  faint: '#C7D9FB',
  comparison: colors.outline,
  second: '#0D9488',
  marked: '#D97706',
  markedSoft: '#F0B866',
};

/** Tell one agent's pin and route from the next one's. White can be read on each. */
export const agentColors = [
  colors.accent,
  '#0F766E',
  '#7C3AED',
  '#B45309',
  '#BE185D',
  '#4D7C0F',
  colors.info,
  colors.onQuiet,
];

/** A heat grid's fills from least to most, each with the name of a text colour that can be read on it. */
export const heatSteps = [
  ...[colors.accentTint, '#DCE8FD', chartColors.faint, '#A5C1F8', '#7BA3F4'].map((fill) => ({ fill, color: 'text' })),
  { fill: colors.accent, color: 'onAccent' },
];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24, xl: 32 };
export const radius = { input: 8, card: 12, dialog: 16, pill: 999 };
export const size = { touch: 44, control: 48, sidebar: 232, form: 560, reading: 880, page: 1400 };
export const breakpoints = { tablet: 768, desktop: 1100 };

export const type = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)' },
};

export const surface = {
  backgroundColor: colors.card,
  borderColor: colors.quiet,
  borderRadius: radius.card,
  borderWidth: 1,
  ...shadows.card,
};

export const inputBox = {
  alignItems: 'center',
  backgroundColor: colors.card,
  borderColor: colors.outline,
  borderRadius: radius.input,
  borderWidth: 1,
  flexDirection: 'row',
  gap: space.sm,
  minHeight: size.control,
  paddingHorizontal: space.md,
};

export const dashedTile = {
  backgroundColor: colors.card,
  borderColor: colors.outline,
  borderRadius: radius.card,
  borderStyle: 'dashed',
  borderWidth: 1.5,
};

export const pill = {
  alignItems: 'center',
  backgroundColor: colors.quiet,
  borderRadius: radius.pill,
  flexDirection: 'row',
  gap: 6,
  maxWidth: 280,
  minHeight: size.touch,
  paddingHorizontal: space.lg,
};

export const focusRing = { outlineColor: colors.accent, outlineOffset: -1, outlineStyle: 'solid', outlineWidth: 2 };
export const ruleBelow = { borderBottomColor: colors.hairline, borderBottomWidth: 1 };
export const ruleAbove = { borderTopColor: colors.hairline, borderTopWidth: 1 };
