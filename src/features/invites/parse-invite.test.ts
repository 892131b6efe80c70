import { parseInvite } from './parse-invite';

const CODE = 'K7M2QX9P01';

test.each([
  'K7M2QX9P01',
  ' k7m2q x9p01\n',
  'K7M2Q-X9P01',
  'k7m2q–x9pol',
  'K 7 M 2 Q X 9 P O I',
  'Ｋ７Ｍ２ＱＸ９Ｐ０１',
  'Beach party! The code is K7M2Q X9P01, see you there',
  'VOLLEYBALL on Sunday, call 3331234567, code k7m2qx9p01.',
  'Enter K7M2Q X9P01 today',
])('finds the code in %j', (text) => {
  expect(parseInvite(text)).toEqual({ code: CODE });
});

test.each([
  ['https://sideout.example/invite/K7M2QX9P01', 'tournament'],
  ['sideout://invite/k7m2q-x9p01', 'tournament'],
  ['sideout.example/invite/K7M2Q%20X9P01/?utm_source=chat#top', 'tournament'],
  ['Join SUMMER2027 on Sideout (https://sideout.example/invite/K7M2QX9P01).', 'tournament'],
  ['Join my team.\r\nHTTPS://SIDEOUT.EXAMPLE/TEAM-INVITE/K7M2QX9P01', 'team'],
])('finds the link in %j', (text, kind) => {
  expect(parseInvite(text)).toEqual({ code: CODE, kind });
});

test.each([
  '',
  'K7M2QX9P0',
  'K7M2QX9P0U',
  'See you at volleyball tonight',
  'https://sideout.example/invite/K7M2Q',
])('finds no invite in %j', (text) => {
  expect(parseInvite(text)).toBeNull();
});
