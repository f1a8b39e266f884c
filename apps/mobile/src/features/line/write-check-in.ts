import { getBookableTimes } from '@salon/contract/bookings';
import { getLatestCheckIn } from '@salon/contract/queue';
import { askTwice } from '../../data/ask-twice';
import { refresh } from '../../data/queries';

/** Whatever came of a write, the screens then show what the server has. It must be harmless to repeat. */
export async function writeCheckIn<T>(write: () => Promise<T>): Promise<T> {
  const reread = (): Promise<void> => refresh(getLatestCheckIn, getBookableTimes);
  const reply = await askTwice(write).catch((error: unknown) => {
    // With no connection this read would not end.
    void reread();
    throw error;
  });
  await reread();
  return reply;
}
