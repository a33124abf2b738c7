export const summary = {
  title: 'Match summary',
  winner: 'Winner',
  rematch: 'Rematch',
} as const;
