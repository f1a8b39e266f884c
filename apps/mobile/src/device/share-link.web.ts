export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  if (navigator.share) {
    // Closing the sheet rejects.
    await navigator.share({ url }).catch(() => {});
    return 'shared';
  }
  await navigator.clipboard.writeText(url);
  return 'copied';
}
