const screens = require.context('../app', true, /\.tsx$/, 'lazy');

/** React holds a screen back for 300 ms if its script was missing when it first rendered. */
function loadScreens(): void {
  void Promise.allSettled(screens.keys().map(screens));
}

for (const type of ['pointerdown', 'keydown'])
  addEventListener(type, loadScreens, { capture: true, once: true });
if (navigator.serviceWorker?.controller) setTimeout(loadScreens, 2000);
