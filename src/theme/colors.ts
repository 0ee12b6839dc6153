export const darkColors = {
  background: '#0E1322',
  backgroundTop: '#161B2B',
  card: '#181D2E',
  raised: '#22273A',
  control: '#2F3445',
  selectedControl: '#181D2E',
  tabBar: '#0A0E1A',
  border: '#FFFFFF12',
  backdrop: '#04060CB3',
  text: '#E9EBFB',
  textMuted: '#9AA8BD',
  primary: '#4BE277',
  onPrimary: '#003915',
  primaryTint: '#4BE27721',
  danger: '#FF8A80',
  onDanger: '#2B0705',
  dangerTint: '#FF8A801F',
  warning: '#FBBF24',
  warningTint: '#FBBF241F',
  overTarget: '#FBBF24',
  ringStart: '#4BE277',
  ringEnd: '#22C55E',
  glow: '#4BE277',
  switchThumb: '#FFFFFF',
  protein: '#A99BFF',
  carbs: '#22C7E6',
  fat: '#FBB040',
  logo: '#4BE277',
  onLogo: '#003915',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F5F9F4',
  backgroundTop: '#ECF7EE',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  control: '#E0EAE1',
  selectedControl: '#FFFFFF',
  tabBar: '#FFFFFF',
  border: '#0F172A12',
  backdrop: '#0F172A8C',
  text: '#0F172A',
  textMuted: '#56657A',
  primary: '#137536',
  onPrimary: '#FFFFFF',
  primaryTint: '#D5F5DF',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerTint: '#FDECEA',
  warning: '#92400E',
  warningTint: '#F6EFD3',
  overTarget: '#F59E0B',
  ringStart: '#34D470',
  ringEnd: '#16A34A',
  glow: '#4BE277',
  switchThumb: '#FFFFFF',
  protein: '#7059E8',
  carbs: '#0891B2',
  fat: '#D97706',
  logo: '#4BE277',
  onLogo: '#003915',
};

/** Returns the opaque `#RRGGBB` color at 15% opacity, for the tile behind an icon. */
export function createTint(color: string): string {
  return `${color}26`;
}

/** Returns the opaque `#RRGGBB` color at 0% opacity; `transparent` would fade through gray. */
export function createTransparent(color: string): string {
  return `${color}00`;
}
