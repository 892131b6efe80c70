export const colors = {
  background: '#0E1014',
  consoleBackground: '#000000',
  surface: '#181B22',
  surfaceRaised: '#242834',
  border: '#2E3342',
  borderStrong: '#6B7387',
  scrim: 'rgba(0, 0, 0, 0.64)',
  text: '#F5F6F8',
  textSecondary: '#A9B0BF',
  textDisabled: '#8A92A3',
  white: '#FFFFFF',
  accent: '#FFC526',
  onAccent: '#0E1014',
  home: '#FFC526',
  away: '#5CBDFF',
  info: '#5CBDFF',
  live: '#FF6B63',
  danger: '#FF6B63',
  success: '#4ADE8F',
  warning: '#FFA14A',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and tinted background of each status tone. Every pair has a contrast above 4.5:1. */
export const toneColors = {
  neutral: { foreground: colors.text, background: colors.surfaceRaised },
  accent: { foreground: colors.accent, background: '#3A3320' },
  info: { foreground: colors.info, background: '#1D3142' },
  success: { foreground: colors.success, background: '#1D372F' },
  warning: { foreground: colors.warning, background: '#3A2E26' },
  danger: { foreground: colors.danger, background: '#3A252A' },
} as const;

export type Tone = keyof typeof toneColors;

export const courtColors = {
  sand: { surround: '#E3AE62', court: '#F0C887', lines: '#1560BD' },
  indoor: { surround: '#12707F', court: '#F0803C', lines: '#FFFFFF' },
  grass: { surround: '#27743F', court: '#3C9A54', lines: '#FFFFFF' },
} as const;

export const crestColors = [
  '#FFC526',
  '#5CBDFF',
  '#FF9B85',
  '#7FE0B0',
  '#C5AEFF',
  '#FFB0D6',
  '#B9E36B',
  '#7DE3EC',
] as const;
