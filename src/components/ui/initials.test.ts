import { getInitials } from './initials';

it.each([
  ['Reef Sharks', 'RS'],
  ['the net gains club', 'TN'],
  ['Spikers', 'SP'],
  ['  Été   Öl ', 'ÉÖ'],
  ['Rossi / D’Amico', 'RD'],
  ['🏐 Block Party', 'BP'],
  ['🏐', '🏐'],
  ['排球队', '排球'],
])('abbreviates "%s" as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
