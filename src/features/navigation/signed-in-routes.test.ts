import { readdirSync } from 'node:fs';
import path from 'node:path';

import { SIGNED_IN_ROUTES } from './signed-in-routes';

const OTHER_ROUTES = ['_layout', '+not-found', 'sign-in', 'sign-in-code', 'welcome'];

test('guards every route that is not part of signing in', () => {
  const routes = readdirSync(path.join(__dirname, '../../app'), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((filePath) => filePath.endsWith('.tsx'))
    .map((filePath) => filePath.replaceAll(path.sep, '/').replace(/\.tsx$/, ''))
    .map((route) => (route.startsWith('(tabs)/') ? '(tabs)' : route));

  expect([...SIGNED_IN_ROUTES, ...OTHER_ROUTES]).toEqual(expect.arrayContaining(routes));
});
