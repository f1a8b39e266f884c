export async function askForLastingStorage(): Promise<boolean> {
  // Outside an installed app, Safari's limit of 7 days is not lifted by anything that a page can ask.
  if ('standalone' in navigator && !navigator.standalone) return false;
  return (await navigator.storage?.persist?.().catch(() => false)) ?? false;
}
