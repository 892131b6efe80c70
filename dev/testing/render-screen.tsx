import { act, render } from '@testing-library/react-native';
import { ExpoRoot, Slot, usePathname } from 'expo-router';
import type { ComponentType } from 'react';

import { ToastHost } from '@/components/ui';
import { ServicesProvider } from '@/services-provider';

import { startTestServices, type TestServicesOptions } from './test-services';

interface RenderOptions extends TestServicesOptions {
  /** The screen's `useLocalSearchParams`, such as `{ matchId: 'match-1' }`. */
  params?: Record<string, string>;
}

function createRouteContext(routes: Record<string, ComponentType>) {
  return Object.assign((filePath: string) => ({ default: routes[filePath] }), {
    id: 'test-routes',
    keys: () => Object.keys(routes),
    resolve: (filePath: string) => filePath,
  });
}

/**
 * Renders a screen in the real router and providers, on real timers. Every other route is blank;
 * `getPathname` says where the screen navigated to.
 */
export async function renderScreen(ScreenComponent: ComponentType, options: RenderOptions = {}) {
  const environment = await startTestServices(options);
  const reportPathname = jest.fn<void, [string]>();

  function Layout() {
    reportPathname(usePathname());
    return (
      <>
        <Slot />
        <ToastHost />
      </>
    );
  }

  const context = createRouteContext({
    './_layout.tsx': Layout,
    './screen-under-test.tsx': ScreenComponent,
    './index.tsx': () => null,
    './[...otherRoute].tsx': () => null,
  });
  render(
    <ServicesProvider services={environment.services}>
      <ExpoRoot
        context={context}
        location={`/screen-under-test?${new URLSearchParams(options.params)}`}
      />
    </ServicesProvider>,
  );
  await act(async () => {});

  return { ...environment, getPathname: () => reportPathname.mock.lastCall?.[0] };
}
