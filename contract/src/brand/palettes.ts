const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  text: '#0F172A',
  muted: '#64748B',
  mutedOnRaised: '#475569',
  cardBorder: '#DBEAFE',
  inputBorder: '#64748B',
  chip: '#E2E8F0',
  chipLabel: '#475569',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryText: '#4F46E5',
  danger: '#BE123C',
  success: '#047857',
  warning: '#92400E',
  shadow: '#000000',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  text: '#F1F5F9',
  muted: '#94A3B8',
  mutedOnRaised: '#CBD5E1',
  cardBorder: '#1E3A8A',
  chip: '#334155',
  chipLabel: '#CBD5E1',
  primaryText: '#A5B4FC',
  danger: '#FB7185',
  success: '#10B981',
  warning: '#F59E0B',
};

/** The colours of the app, the back office, mail, PDFs and the warehouse page. */
export const PALETTES = {light, dark};
