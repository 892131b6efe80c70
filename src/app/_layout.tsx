export { RootLayout as default } from '@/features/navigation/root-layout';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/crash-screen';

/** Puts the tabs under a screen that a link opened, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };
