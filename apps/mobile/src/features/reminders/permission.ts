import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../data/query-client';
import type { NoticePermission } from '../../device/notice';
import { askNoticePermission, noticePermission } from '../../device/notifications';

const KEY = ['notice-permission'];

/** Read again on each return to the app, since it changes in the phone's settings. Undefined until known. */
export function useNoticePermission(): NoticePermission | undefined {
  return useQuery({
    queryKey: KEY,
    queryFn: noticePermission,
    networkMode: 'always',
    staleTime: 0,
    refetchOnWindowFocus: true,
  }).data;
}

export async function requestNoticePermission(): Promise<void> {
  queryClient.setQueryData(KEY, await askNoticePermission());
}
