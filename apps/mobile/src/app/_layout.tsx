import '../device/polyfills';

export { CrashScreen as ErrorBoundary } from '../features/shell/fallbacks';
export { RootLayout as default } from '../features/shell/RootLayout';
