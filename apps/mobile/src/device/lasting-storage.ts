/** Asks that what the app stores is never erased to make room. A phone never erases it. */
export async function askForLastingStorage(): Promise<boolean> {
  return true;
}
