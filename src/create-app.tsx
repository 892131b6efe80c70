import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { DeviceAdapters } from '@/device';
import { recordRedirectPaths } from '@/session';
import { fontAssets } from '@/theme';

import { createServices } from './create-services';
import { ServicesProvider } from './services-provider';

const routes = require.context('./app', true, /\.tsx$/);

/** Starts the app's services on `adapters` and returns its root component. */
export function createApp(adapters: DeviceAdapters) {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices(adapters);
  const started = services.start().then(() => recordRedirectPaths(services.sessionStore));

  return function App() {
    const [hasStarted, setHasStarted] = useState(false);
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const isReady = hasStarted && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      void started.finally(() => setHasStarted(true));
    }, []);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  };
}
