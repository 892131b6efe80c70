import { parseRedirectPath } from './redirect-path';

test.each([
  ['https://sideout.example/invite/K7M2QX9PDA?utm_source=chat', '/invite/K7M2QX9PDA'],
  ['sideout://invite/K7M2QX9PDA', '/invite/K7M2QX9PDA'],
  ['sideout://team-invite/K7M2QX9PDA', '/team-invite/K7M2QX9PDA'],
  ['exp://192.168.1.20:8081/--/invite/K7M2QX9PDA', '/invite/K7M2QX9PDA'],
  ['sideout://matches/match-1/confirm', '/matches/match-1/confirm'],
  ['sideout://', null],
  ['sideout://sign-in', null],
])('the link %s redirects to %s', (url, expected) => {
  expect(parseRedirectPath(url)).toBe(expected);
});
