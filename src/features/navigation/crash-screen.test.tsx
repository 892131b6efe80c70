import { renderScreen } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';

import { queryKeys } from '@/queries/keys';

import { CrashScreen } from './crash-screen';

async function renderCrashScreen() {
  const retry = jest.fn(async () => {});
  const { services } = await renderScreen(() => (
    <CrashScreen error={new Error('Render failed')} retry={retry} />
  ));
  return { retry, queryClient: services.queryClient };
}

test('tries again without the cached responses', async () => {
  const { retry, queryClient } = await renderCrashScreen();
  queryClient.setQueryData(queryKeys.myGames, {});

  await pressControl('Try again');

  expect(retry).toHaveBeenCalled();
  expect(queryClient.getQueryData(queryKeys.myGames)).toBeUndefined();
});

test('keeps the chosen search area', async () => {
  const { queryClient } = await renderCrashScreen();
  queryClient.setQueryData(queryKeys.searchArea, { cityName: 'Milan' });

  await pressControl('Try again');

  expect(queryClient.getQueryData(queryKeys.searchArea)).toEqual({ cityName: 'Milan' });
});
