import { distinctInitials } from './initials';

test.each([
  ['Mark,Mary,Bo,A1', 'Mk,My,Bo,A1'],
  ['Ken Sato,Ken Ito,Ken,ken', 'KS,KI,K1,k2'],
  ['Ann,Anna,A1,A2', 'An,Aa,A1,A2'],
  ['Player 11,Player 12', 'P1,P2'],
  ['เพ็ญศรี,น้ำ,สมชาย,สมศรี', 'เพ็,น้ำ,สช,สศ'],
  ['田中,田村,김민수,𠮷田', '田中,田村,김,𠮷'],
  ['🏓 Émile,🏓,(Jo)', 'Ém,🏓,Jo'],
])('%s are drawn as %s', (names, expected) => {
  expect(distinctInitials(names.split(',')).join()).toBe(expected);
});
