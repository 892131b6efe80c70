import { getCrestColor } from './crest-color';

test('keeps the colour when the opponent has a different one', () => {
  expect(getCrestColor('team-1', 'team-2')).toBe(getCrestColor('team-1'));
});

test('changes the colour when the opponent has the same one', () => {
  expect(getCrestColor('team-12')).toBe(getCrestColor('team-21'));

  expect(getCrestColor('team-12', 'team-21')).not.toBe(getCrestColor('team-21'));
});
