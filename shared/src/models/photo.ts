import { z } from 'zod';
import type { Role } from '../constants/competition';
import { MAX_CAPTION_LENGTH } from '../media/limits';
import { idSchema, instantSchema } from './fields';

const captionSchema = z.string().trim().max(MAX_CAPTION_LENGTH);
const photoStateSchema = z.enum(['pending', 'published', 'rejected']);
export type PhotoState = z.output<typeof photoStateSchema>;

export const photoInputSchema = z.object({ caption: captionSchema.default('') });

export const photoChangesSchema = z.object({ state: photoStateSchema, caption: captionSchema }).partial();
export type PhotoChanges = z.output<typeof photoChangesSchema>;

/** `before` is the id of the previous page's last photo, or a timestamp. */
export const photoPageSchema = z.object({
  before: z
    .union([
      idSchema.transform((id) => ({ id, time: null })),
      instantSchema.transform((time) => ({ id: null, time })),
    ])
    .optional(),
});
export type PhotoCursor = z.output<typeof photoPageSchema>['before'];

export interface Photo {
  id: string;
  competitionId: string;
  /** Paths on the server. */
  url: string;
  thumbUrl: string;
  width: number;
  height: number;
  caption: string;
  uploaderId: string;
  uploaderRole: Role;
  state: PhotoState;
  createdAt: string;
}

export interface ReviewQueue {
  pendingCount: number;
  /** The pending photos that have waited longest. */
  photos: Photo[];
}
