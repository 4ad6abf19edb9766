import type { CategoryColor } from '../domain/goals/categoryStyle';
import type { DayPart } from '../domain/calendar/dates';

export type Gradient = readonly [string, string];

const lightColors = {
  background: '#F4F5F9',
  card: '#FFFFFF',
  cardMuted: '#EDF0F6',
  textPrimary: '#18213A',
  textSecondary: '#566079',
  accent: '#1552C4',
  accentContainer: '#E6EEFD',
  onAccent: '#FFFFFF',
  success: '#126E3E',
  successContainer: '#E6F5EC',
  pointsFill: '#F2B233',
  pointsText: '#855600',
  pointsContainer: '#FFF3D6',
  streak: '#A9450F',
  error: '#B3261E',
  errorContainer: '#FCEBE9',
  outline: '#727C93',
  divider: 'rgba(24, 33, 58, 0.07)',
  scrim: 'rgba(10, 14, 28, 0.56)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0D1017',
  card: '#171B25',
  cardMuted: '#222838',
  textPrimary: '#F2F4F9',
  textSecondary: '#A3ACBF',
  accent: '#7FB0FF',
  accentContainer: '#1B2A47',
  onAccent: '#0D1017',
  success: '#46CE88',
  successContainer: '#15302A',
  pointsFill: '#F6C350',
  pointsText: '#F6C350',
  pointsContainer: '#352D17',
  streak: '#FF9A4D',
  error: '#FF9A92',
  errorContainer: '#3A1E1F',
  outline: '#7C869C',
  divider: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  categoryColors: Record<CategoryColor, string>;
  /** Fades out over the top of each screen. */
  screenGlow: Gradient;
  /** The day summary's background. */
  sky: Record<DayPart, Gradient>;
  /** Laid over the sky as goals are done. */
  goldenLight: Gradient;
  cardShadow: string;
  cardBorderColor: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  categoryColors: {
    orange: '#CF6A0A',
    blue: '#4470E0',
    teal: '#0E8888',
    pink: '#D0407E',
    purple: '#7655E0',
    gold: '#A67400',
    green: '#1C8549',
    slate: '#5B6783',
  },
  screenGlow: ['rgba(21, 82, 196, 0.11)', 'rgba(21, 82, 196, 0)'],
  sky: {
    morning: ['#FFFFFF', '#FFF1DE'],
    afternoon: ['#FFFFFF', '#FFF9E3'],
    evening: ['#FFFFFF', '#FDEBE0'],
    night: ['#FFFFFF', '#E7E8FA'],
  },
  goldenLight: ['rgba(255, 226, 160, 0.1)', 'rgba(255, 226, 160, 0.9)'],
  cardShadow: '0px 1px 2px rgba(24, 33, 58, 0.04), 0px 8px 24px rgba(24, 33, 58, 0.06)',
  cardBorderColor: '#FFFFFF',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  categoryColors: {
    orange: '#F59B42',
    blue: '#7FA5FF',
    teal: '#3CC6C0',
    pink: '#F583B4',
    purple: '#AE98FF',
    gold: '#EBBE4F',
    green: '#56CF8C',
    slate: '#9AA7C2',
  },
  screenGlow: ['rgba(45, 115, 225, 0.2)', 'rgba(45, 115, 225, 0)'],
  sky: {
    morning: ['#171B25', '#302733'],
    afternoon: ['#171B25', '#162847'],
    evening: ['#171B25', '#2A2040'],
    night: ['#171B25', '#141C3A'],
  },
  goldenLight: ['rgba(246, 175, 70, 0)', 'rgba(246, 175, 70, 0.13)'],
  cardShadow: '0px 8px 24px rgba(0, 0, 0, 0.25)',
  cardBorderColor: darkColors.divider,
};

/** Onboarding and the lock screen, in both appearances. */
export const nightTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkColors,
    background: '#0A1030',
    card: '#1F2958',
    cardMuted: '#303A68',
    textPrimary: '#FFFFFF',
    textSecondary: '#C9D1EE',
    accent: '#FFFFFF',
    accentContainer: '#303A68',
    onAccent: '#18213A',
    outline: '#98A2CB',
  },
};

export const NIGHT_SKY: Gradient = ['#0A1030', '#1B2766'];
/** Medals and other focal surfaces that carry white or gold content in both appearances. */
export const BRAND_GRADIENT: Gradient = ['#2260D6', '#143A92'];
export const ON_BRAND_COLOR = '#FFFFFF';
