// A browser cannot schedule a notification, so the app keeps the list, and shows each notice once it is due.
import { DAY_MS, SECOND_MS } from '@salon/domain/duration';
import * as v from 'valibot';
import { useNow } from '../data/clock';
import { deviceValue, useDeviceValue } from '../data/device-value';
import { Notice, type NoticePermission } from './notice';

export const NOTIFIES_WHEN_CLOSED: boolean = false;

const SHOWN_FOR_MS = 60 * DAY_MS;

const notices = deviceValue('notices', v.array(Notice), []);

export async function noticePermission(): Promise<NoticePermission> {
  return 'granted';
}

export const askNoticePermission = noticePermission;

export function scheduleNotice(notice: Notice): Promise<void> {
  return notices.update((all) => [...all.filter(({ id }) => id !== notice.id), notice]);
}

export function cancelNotice(id: string): Promise<void> {
  return notices.update((all) => all.filter((notice) => notice.id !== id));
}

export function cancelNotices(idPrefix: string): Promise<void> {
  return notices.update((all) => all.filter(({ id }) => !id.startsWith(idPrefix)));
}

export function watchNotices(_onOpen: (route: string) => void): () => void {
  return () => {};
}

/** The newest first. */
export function useDueNotices(): Notice[] {
  const nowMs = useNow(SECOND_MS);
  return useDeviceValue(notices)
    .filter(({ atMs }) => atMs <= nowMs && atMs > nowMs - SHOWN_FOR_MS)
    .sort((a, b) => b.atMs - a.atMs);
}

export async function pushToken(): Promise<string | null> {
  return null;
}
