import type { AxiosRequestConfig } from 'axios';
import { refreshRights } from '@/services/access/rights';
import { api, sendRequest } from '@/services/api/httpClient';
import { buildQueryKey, queryClient, refreshPath } from '@/services/api/queryClient';
import { removeFollow } from '@/store/followStore';

function refreshMeetLists(): void {
  void refreshRights();
  void refreshPath('/admin');
  void refreshPath('/search');
}

/** Sends a request that returns the changed event or competition at `path`, and caches that record. */
export async function sendMeetChange(path: string, request: AxiosRequestConfig): Promise<void> {
  queryClient.setQueryData(buildQueryKey(path), await sendRequest({ url: path, ...request }));
  refreshMeetLists();
}

/** `deletedIds` are those of the event or competition at `path` and of the event's sports. */
export async function deleteMeet(path: string, typedName: string, deletedIds: string[]): Promise<void> {
  await api.delete(path, { name: typedName });
  deletedIds.forEach(removeFollow);
  refreshMeetLists();
}
