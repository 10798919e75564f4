import { create } from 'zustand';

export interface PhotoUpload {
  id: string;
  competitionId: string;
  fileName: string;
  /** Of the original on the device. */
  uri: string;
  caption: string;
  /** A `draft` waits for the user, and a `waiting` upload for the ones before it. */
  status: 'draft' | 'waiting' | 'uploading' | 'failed';
  progress: number;
  error: unknown;
  failureCount: number;
}

/** The photos that were chosen and are not on the server yet. */
export const usePhotoUploadStore = create<{ uploads: PhotoUpload[] }>(() => ({ uploads: [] }));

export function addUploads(newUploads: PhotoUpload[]): void {
  usePhotoUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
}

export function updateUpload(uploadId: string, changes: Partial<PhotoUpload>): void {
  usePhotoUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
  }));
}

export function removeUpload(uploadId: string): void {
  usePhotoUploadStore.setState(({ uploads }) => ({ uploads: uploads.filter(({ id }) => id !== uploadId) }));
}
