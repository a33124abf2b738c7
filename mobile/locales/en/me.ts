export const me = {
  history: 'Match history',
  settings: 'Settings',
  language: 'Language',
  deviceLanguage: 'Same as device',
  appearance: 'Appearance',
  appearance_system: 'System',
  appearance_light: 'Light',
  appearance_dark: 'Dark',
  deleteMatch: 'Delete match',
  deleteMatchTitle: 'Delete this match?',
  deleteMatchDetail: 'Its score and rallies cannot be brought back.',
} as const;
