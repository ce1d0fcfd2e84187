export interface Palette {
  background: string;
  surface: string;
  muted: string;
  /** The fill of fields, tiles and quiet buttons, which stands out from both background and surface. */
  cell: string;
  pressed: string;
  divider: string;
  outline: string;
  text: string;
  secondary: string;
  accent: string;
  accentPressed: string;
  onAccent: string;
  accentTint: string;
  success: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  scrim: string;
}

export const palettes: Record<'dark' | 'light', Palette> = {
  dark: {
    background: '#000000',
    surface: '#0C0C0F',
    muted: '#1E1E24',
    cell: '#1E1E24',
    pressed: '#24242B',
    divider: '#26262D',
    outline: '#6C6C78',
    text: '#F5F5F7',
    secondary: '#A1A1AC',
    accent: '#D2F34B',
    accentPressed: '#B2D12F',
    onAccent: '#12180A',
    accentTint: '#1D230A',
    success: '#63CC5A',
    warning: '#E8913C',
    warningTint: '#2A1A0A',
    danger: '#EC5A62',
    dangerTint: '#2B0F11',
    scrim: '#000000B8',
  },
  light: {
    background: '#F4F4F6',
    surface: '#FFFFFF',
    muted: '#EFEFF2',
    cell: '#E7E7EB',
    pressed: '#E7E7EB',
    divider: '#DEDEE4',
    outline: '#84848F',
    text: '#111114',
    secondary: '#5A5A64',
    accent: '#54700A',
    accentPressed: '#405607',
    onAccent: '#FFFFFF',
    accentTint: '#E9F2CF',
    success: '#2A6B1E',
    warning: '#A34A07',
    warningTint: '#FBEBDC',
    danger: '#B3242C',
    dangerTint: '#FBE6E7',
    scrim: '#11111480',
  },
};

export const TONES = ['text', 'secondary', 'accent', 'success', 'warning', 'danger'] as const;
export type Tone = (typeof TONES)[number] | 'onAccent';

/** Any tone but `onAccent` may be written on any of these. */
export const GROUNDS = [
  'background',
  'surface',
  'muted',
  'cell',
  'pressed',
  'accentTint',
  'warningTint',
  'dangerTint',
] as const;
export type Ground = (typeof GROUNDS)[number];
