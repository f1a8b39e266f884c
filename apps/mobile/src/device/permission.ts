import { useEffect, useState } from 'react';

export interface Permission {
  /** True from a refused request until the permission is given in the settings. */
  denied: boolean;
  request: () => Promise<boolean>;
}

export interface PermissionSource {
  /** Never shows a prompt. */
  isDenied: () => Promise<boolean>;
  request: () => Promise<boolean>;
}

const RECHECK_MS = 2_000;

export function usePermission(source: PermissionSource): Permission {
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    if (!denied) return;
    // A browser's site settings open over the page, which then never leaves the foreground.
    const timer = setInterval(() => void source.isDenied().then(setDenied), RECHECK_MS);
    return () => clearInterval(timer);
  }, [denied, source]);

  return {
    denied,
    async request() {
      const granted = await source.request();
      setDenied(!granted);
      return granted;
    },
  };
}
