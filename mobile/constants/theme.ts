import type { ByTeam } from '@pickleball/core/scoring/types';

export interface Tint {
  fill: string;
  border: string;
  text: string;
}
type Fill = Omit<Tint, 'border'>;
export type Tone = 'neutral' | 'info' | 'warning' | 'error' | 'success';

export interface Theme {
  dark: boolean;
  primary: string;
  onPrimary: string;
  page: string;
  /** Headers, bars and sheets. */
  surface: string;
  card: string;
  field: string;
  border: string;
  text: string;
  muted: string;
  danger: string;
  skeleton: string;
  scrim: string;
  tints: Record<Tone, Tint>;
  /** `band` is the team's colour on the board, where everything keeps a contrast of 7. */
  teams: ByTeam<{ color: string; onColor: string; band: string; onBand: string; servingFill: string }>;
  /** The ink on a `servingFill`, which is dark where the page is light and light where it is dark. */
  onServing: string;
  /** The tile that shows the server's side. */
  side: Fill;
  banner: Fill;
  clock: Fill;
  clockWarning: Fill;
  court: { surface: string; kitchen: string; margin: string; line: string; net: string; ball: string };
}

const court = {
  surface: '#1E5FA8',
  kitchen: '#4A8FD6',
  margin: '#2F6B4F',
  line: '#FFFFFF',
  net: '#0F172A',
  ball: '#E6F93E',
};

const light: Theme = {
  dark: false,
  primary: '#1976D2',
  onPrimary: '#FFFFFF',
  page: '#F8FAFC',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  field: '#F1F5F9',
  border: '#E5E7EB',
  text: '#0F172A',
  muted: '#5B6B82',
  danger: '#DC2626',
  skeleton: '#E9EEF5',
  scrim: 'rgba(0,0,0,0.5)',
  tints: {
    neutral: { fill: '#EEF2F7', border: '#E2E8F0', text: '#263238' },
    info: { fill: '#E0F2FE', border: '#BAE6FD', text: '#075985' },
    warning: { fill: '#FEF3C7', border: '#FCD34D', text: '#92400E' },
    error: { fill: '#FEE2E2', border: '#FECACA', text: '#991B1B' },
    success: { fill: '#DCFCE7', border: '#BBF7D0', text: '#166534' },
  },
  teams: [
    { color: '#1976D2', onColor: '#FFFFFF', band: '#0F52B0', onBand: '#FFFFFF', servingFill: '#0A1834' },
    { color: '#F59E0B', onColor: '#0F172A', band: '#F9AE1A', onBand: '#0F172A', servingFill: '#1A1610' },
  ],
  onServing: '#FFFFFF',
  side: { fill: court.ball, text: '#0F172A' },
  banner: { fill: court.ball, text: '#0F172A' },
  clock: { fill: '#A7F3C4', text: '#052E16' },
  clockWarning: { fill: '#991B1B', text: '#FFFFFF' },
  court,
};

const dark: Theme = {
  dark: true,
  primary: '#7CC0FF',
  onPrimary: '#0B0C10',
  page: '#0B0C10',
  surface: '#111214',
  card: '#181A20',
  field: '#20232B',
  border: '#2F3339',
  text: '#E5E7EB',
  muted: '#94A3B8',
  danger: '#F87171',
  skeleton: '#22262C',
  scrim: 'rgba(0,0,0,0.7)',
  tints: {
    neutral: { fill: '#1F2937', border: '#334155', text: '#E5E7EB' },
    info: { fill: '#0F2536', border: '#1E3A5F', text: '#93C5FD' },
    warning: { fill: '#2B1D0A', border: '#92400E', text: '#FDE68A' },
    error: { fill: '#3B0D0D', border: '#7F1D1D', text: '#FECACA' },
    success: { fill: '#0B2A17', border: '#166534', text: '#86EFAC' },
  },
  teams: [
    { color: '#7CC0FF', onColor: '#0B0C10', band: '#7CC0FF', onBand: '#0B0C10', servingFill: '#E0F2FE' },
    { color: '#FBBF24', onColor: '#0B0C10', band: '#FBBF24', onBand: '#0B0C10', servingFill: '#FEF3C7' },
  ],
  onServing: '#0B0C10',
  side: { fill: '#0B0C10', text: court.ball },
  banner: light.banner,
  clock: { fill: '#11492A', text: '#DCFCE7' },
  clockWarning: { fill: '#FCA5A5', text: '#2A0606' },
  court,
};

const blackOn = (fill: string): Tint => ({ fill, border: '#000000', text: '#000000' });

/** Black on white, for a scoreboard in direct sun. */
const sunlight: Theme = {
  ...light,
  page: '#FFFFFF',
  border: '#000000',
  text: '#000000',
  muted: '#000000',
  tints: {
    ...light.tints,
    neutral: blackOn('#FFFFFF'),
    info: blackOn('#FFFFFF'),
    warning: blackOn('#FFE600'),
  },
  teams: [
    { color: '#002D9C', onColor: '#FFFFFF', band: '#002D9C', onBand: '#FFFFFF', servingFill: '#000000' },
    { color: '#FFC400', onColor: '#000000', band: '#FFC400', onBand: '#000000', servingFill: '#000000' },
  ],
  side: blackOn(court.ball),
  clock: blackOn('#86EFAC'),
  clockWarning: { fill: '#6B0000', text: '#FFFFFF' },
};

export const THEMES = { light, dark, sunlight };
export const TAB_ACCENTS = ['#1877F2', '#8B5CF6', '#F59E0B', '#10B981', '#EF4444'] as const;

export const RADIUS = { control: 12, card: 16, sheet: 20, pill: 999 } as const;
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const MIN_TOUCH = 44;
/** Lists and forms stop growing here, so a desktop window does not stretch them. */
export const CONTENT_WIDTH = 640;
