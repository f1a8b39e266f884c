interface Versioned {
  version: number;
  asOf: string;
}

/**
 * Whether a reading of a line replaces the one shown. A late reply is both lower and older. After a backup is
 * restored the true line is lower but newer, and after the clock goes back it is older but no lower.
 */
export function supersedes(next: Versioned, shown: Versioned | undefined): boolean {
  return !shown || next.version >= shown.version || Date.parse(next.asOf) > Date.parse(shown.asOf);
}
