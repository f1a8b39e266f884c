import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/find-program.ts';

const FEATURES_OFF = [
  // Each window would start processes for these, which takes an eighth of a test's processor time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, and these would get in the way of driving a page.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  'SuppressFullscreenFromUnfocusedView',
];

/** Chromium with a fake camera, and no way to look up an outside host. */
export function launchOptions(...flags: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    // A page that is being left loses its emulated zone, and may tell the server of the machine's.
    env: { ...process.env, TZ: PHONE.timezoneId },
    args: [
      '--use-fake-device-for-media-stream',
      '--disable-quic',
      `--disable-features=${FEATURES_OFF.join()}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...flags,
    ],
  };
}

/** A test's page is too short-lived to repay optimising its scripts. Not for benchmarks. */
export const UNOPTIMISED = '--js-flags=--max-optimized-bytecode-size=0,--no-maglev,--single-threaded-gc';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  permissions: ['camera', 'screen-wake-lock'],
  // Installing the offline copy would cost every test a download of the whole app.
  serviceWorkers: 'block' as const,
};

export const DESKTOP = {
  ...PHONE,
  viewport: { width: 1280, height: 800 },
  isMobile: false,
  hasTouch: false,
};
