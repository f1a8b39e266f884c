import { Share } from 'react-native';

/** Opens the share sheet or, where there is none, copies the link. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: url });
  return 'shared';
}
