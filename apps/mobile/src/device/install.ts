export interface InstallOffer {
  /** Whether the app runs from the home screen. */
  installed: boolean;
  /** Opens the browser's own offer, where it has one. */
  install: (() => Promise<void>) | null;
  /** True on iOS, where only Share, then "Add to Home Screen", installs it. */
  byHand: boolean;
  /** Safari keeps an installed app's storage apart from its own. */
  startsEmpty: boolean;
}

/** A phone build is installed, and opens offline, by its nature. */
export function useInstallOffer(): InstallOffer {
  return { installed: true, install: null, byHand: false, startsEmpty: false };
}

export function useOfflineCopy(): void {}
