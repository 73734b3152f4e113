export type Gradient = readonly [string, string, ...string[]];
export type Tone = 'accent' | 'gold' | 'warning' | 'danger' | 'info' | 'violet' | 'muted';

/** Every ink has a contrast of 4.5 or more on the page, a card and its own tint. */
export interface Palette {
  dark: boolean;
  color: Record<
    | Tone
    | 'text'
    | 'soft'
    | 'page'
    | 'card'
    | 'inset'
    | 'line'
    | 'outline'
    | 'onAccent'
    | 'onDanger',
    string
  > &
    typeof onGradients;
  tint: Record<Tone, string>;
  gradient: Record<'hero' | 'wash' | keyof typeof tileGradients, Gradient>;
}

export type Color = keyof Palette['color'];
export type GradientName = Exclude<keyof Palette['gradient'], 'wash'>;

const onGradients = {
  onHero: '#FFFFFF',
  onHeroSoft: '#E6F2EF',
  heroGlass: 'rgba(255,255,255,0.15)',
  heroShade: 'rgba(0,0,0,0.22)',
  /** Gold for lines and figures, never for words. */
  trim: '#D4AF37',
  /** Gold for words and icons on a gradient. */
  heroGold: '#FCEFC0',
  scrim: 'rgba(0,0,0,0.55)',
};

const tileGradients = {
  accent: ['#005C4B', '#007A63'],
  green: ['#065F46', '#047857'],
  teal: ['#134E4A', '#0F766E'],
  blue: ['#1E3A5F', '#1D4ED8'],
  steel: ['#0F4C75', '#1B6CA8'],
  amber: ['#78350F', '#A34B08'],
  violet: ['#4C1D95', '#7331E0'],
} as const;

/** The colours of drawn figures, the same in both themes. */
export const art = {
  kiswah: '#14181B',
  kiswahShade: '#2B3338',
  gold: '#D4AF37',
  goldLight: '#F7E8A0',
  goldDeep: '#8A5A1E',
  dome: '#1FA971',
  domeShade: '#12855A',
  marble: '#F4EFE2',
  marbleShade: '#D5CCB4',
  stone: '#A08A6A',
  skin: '#C9956B',
  water: '#7CCBF0',
  waterDeep: '#2293D6',
  signalGreen: '#4ADE80',
  compassNorth: '#A3161C',
} as const;

export const darkPalette: Palette = {
  dark: true,
  color: {
    ...onGradients,
    page: '#0B141A',
    card: '#111B21',
    inset: '#202C33',
    line: '#222E35',
    outline: '#5A6B75',
    text: '#E9EDEF',
    soft: '#D1D7DB',
    muted: '#9AA9B2',
    accent: '#14B893',
    onAccent: '#062B24',
    gold: '#D8C072',
    warning: '#F5B03B',
    danger: '#F57785',
    onDanger: '#3A0611',
    info: '#7AB5FB',
    violet: '#C4A3FC',
  },
  tint: {
    accent: '#0F2F2D',
    gold: '#2B2C22',
    warning: '#312A1C',
    danger: '#33222A',
    info: '#182C3F',
    violet: '#27263F',
    muted: '#202C33',
  },
  gradient: {
    ...tileGradients,
    hero: ['#0C3B30', '#0A4A3A', '#10302A'],
    wash: ['#061713', '#0B241E', '#0B141A'],
  },
};

export const lightPalette: Palette = {
  dark: false,
  color: {
    ...onGradients,
    page: '#F8FAFC',
    card: '#FFFFFF',
    inset: '#E9EDEF',
    line: '#DFE5E7',
    outline: '#84939C',
    text: '#111B21',
    soft: '#3B4A54',
    muted: '#55656F',
    accent: '#00735E',
    onAccent: '#FFFFFF',
    gold: '#7D5E0E',
    warning: '#94510A',
    danger: '#C4052F',
    onDanger: '#FFFFFF',
    info: '#1B5FB8',
    violet: '#6A2FD0',
  },
  tint: {
    accent: '#E3F3EE',
    gold: '#FAF2D9',
    warning: '#FEF1DC',
    danger: '#FDE9ED',
    info: '#E6F0FC',
    violet: '#F0EAFD',
    muted: '#EDF0F2',
  },
  gradient: {
    ...tileGradients,
    hero: ['#065F46', '#047857', '#0F766E'],
    wash: ['#F8F4E8', '#EEF8F1', '#F8FAFC'],
  },
};
