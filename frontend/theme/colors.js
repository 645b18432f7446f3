const WHITE = '#FFFFFF';

export const AVATAR_COLORS = {
  pink: '#DB2777',
  blue: '#3B6FE8',
  purple: '#7C3AED',
  orange: '#C2410C',
  teal: '#0F766E',
  green: '#15803D',
  navy: '#0369A1',
  gold: '#A16207',
};

/** Illustration colors, which are the same in both schemes and never used for text. */
export const ACCENT_COLORS = {
  blue: '#3B6FE8',
  darkBlue: '#2A52B8',
  violet: '#6C63FF',
  yellow: '#F7C948',
  amber: '#F59E0B',
  orange: '#D97706',
  green: '#16A34A',
  teal: '#0D9488',
  pink: '#DB2777',
  black: '#111827',
  white: WHITE,
};

const COMMON_COLORS = {
  primary: '#3B6FE8',
  primaryEdge: '#2A52B8',
  secondary: '#6C63FF',
  danger: '#DC2626',
  dangerEdge: '#991B1B',
  onFill: WHITE,
  scrim: '#00000099',
};

const WARNING_TONE = { fill: '#FED7AA', text: '#9A3412', border: '#FDBA74' };

// A tone is a container's fill with the text and border that go on it.
export const LIGHT_COLORS = {
  ...COMMON_COLORS,
  background: '#F0F2F8',
  surface: WHITE,
  surfaceMuted: '#F7F8FC',
  border: '#E2E6F0',
  borderStrong: '#CFD5E4',
  outline: '#8A92A6',
  text: '#111827',
  textSecondary: '#4B5563',
  tones: {
    surface: { fill: WHITE, text: '#111827', border: '#E2E6F0' },
    neutral: { fill: '#F0F2F8', text: '#4B5563', border: '#E2E6F0' },
    primary: { fill: '#DBEAFE', text: '#2A55C4', border: '#B4CBF8' },
    secondary: { fill: '#EAE9FF', text: '#4F46D6', border: '#C9C5FF' },
    correct: { fill: '#DCFCE7', text: '#166534', border: '#16A34A' },
    wrong: { fill: '#FEE2E2', text: '#B91C1C', border: '#DC2626' },
    corrected: { fill: '#FEF08A', text: '#713F12', border: '#CA8A04' },
    warning: WARNING_TONE,
  },
};

export const DARK_COLORS = {
  ...COMMON_COLORS,
  background: '#0F1117',
  surface: '#1A1D2B',
  surfaceMuted: '#13161E',
  border: '#2A2E42',
  borderStrong: '#090A0F',
  outline: '#6B7389',
  text: '#E8ECF4',
  textSecondary: '#9CA3AF',
  tones: {
    surface: { fill: '#1A1D2B', text: '#E8ECF4', border: '#2A2E42' },
    neutral: { fill: '#0F1117', text: '#9CA3AF', border: '#2A2E42' },
    primary: { fill: '#1C2E6B', text: '#93B4FF', border: '#27418F' },
    secondary: { fill: '#2D2B6B', text: '#BDB9FF', border: '#3F3B94' },
    correct: { fill: '#12351F', text: '#86EFAC', border: '#22C55E' },
    wrong: { fill: '#421A1D', text: '#FCA5A5', border: '#EF4444' },
    corrected: { fill: '#F7C948', text: '#111827', border: '#F7C948' },
    warning: WARNING_TONE,
  },
};
