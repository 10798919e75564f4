import { generateId } from '@/utils/generateId';
import { createPersistedStore } from './persistedStore';

const useDeviceStore = createPersistedStore('device', { deviceId: '' });

/** A random id, created on first use. It identifies the installation and authorizes nothing. */
export function getDeviceId(): string {
  if (!useDeviceStore.getState().deviceId) useDeviceStore.setState({ deviceId: generateId() });
  return useDeviceStore.getState().deviceId;
}
