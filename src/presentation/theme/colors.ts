import type { CategoryId } from '@domain/recipes/category';

export const LIGHT_COLORS = {
  background: '#EEF5F3',
  surface: '#FFFFFF',
  text: '#10211F',
  textSecondary: '#526663',
  primary: '#0B6B66',
  primaryContainer: '#D5ECE8',
  onPrimary: '#FFFFFF',
  border: '#DCE7E4',
  outline: '#7A908C',
  favorite: '#C27400',
  error: '#B8322A',
  errorContainer: '#FBE6E3',
  onError: '#FFFFFF',
  inverseSurface: '#162726',
  inverseText: '#EDF6F4',
  inversePrimary: '#5FD3C4',
  inverseError: '#FF9A90',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#0B1716',
  surface: '#162726',
  text: '#EDF6F4',
  textSecondary: '#9DB4B0',
  primary: '#5FD3C4',
  primaryContainer: '#173D3A',
  onPrimary: '#06211F',
  border: '#243937',
  outline: '#647C79',
  favorite: '#FFC94D',
  error: '#FF9A90',
  errorContainer: '#432523',
  onError: '#06211F',
  inverseSurface: '#EDF6F4',
  inverseText: '#10211F',
  inversePrimary: '#0B6B66',
  inverseError: '#B8322A',
};

export const SCRIM_COLOR = 'rgba(3, 12, 11, 0.6)';

interface CategoryColors {
  /** From top left to bottom right. */
  gradient: readonly [string, string];
  label: string;
  /** The status bar style that is readable over `gradient`. */
  statusBarStyle: 'light' | 'dark';
}

const ON_DARK_GRADIENT = { label: '#FFFFFF', statusBarStyle: 'light' } as const;
const ON_LIGHT_GRADIENT = { label: LIGHT_COLORS.text, statusBarStyle: 'dark' } as const;

export const CATEGORY_COLORS: Record<CategoryId, CategoryColors> = {
  cocktail: { gradient: ['#1F6F78', '#0F3D4A'], ...ON_DARK_GRADIENT },
  mocktail: { gradient: ['#7FD6C8', '#3FA9A6'], ...ON_LIGHT_GRADIENT },
  smoothie: { gradient: ['#C9B6F2', '#9A7FDB'], ...ON_LIGHT_GRADIENT },
  coffee: { gradient: ['#E3BE94', '#BE8A58'], ...ON_LIGHT_GRADIENT },
  tea: { gradient: ['#B3CFA0', '#76A376'], ...ON_LIGHT_GRADIENT },
  milkshake: { gradient: ['#F9BCCB', '#E9859F'], ...ON_LIGHT_GRADIENT },
  lemonade: { gradient: ['#93D0F2', '#4FA0DB'], ...ON_LIGHT_GRADIENT },
  healthy: { gradient: ['#FBD083', '#F0A351'], ...ON_LIGHT_GRADIENT },
  party: { gradient: ['#6660C9', '#35307F'], ...ON_DARK_GRADIENT },
};
