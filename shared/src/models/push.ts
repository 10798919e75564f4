import { z } from 'zod';
import { LANGUAGES } from '../constants/languages';
import type { SenderRole } from '../constants/messaging';
import type { ThreadAddress } from './channel';
import { idSchema, instantSchema } from './fields';

export const deviceSchema = z.object({
  deviceId: idSchema,
  pushToken: z.string().min(1).max(512).optional(),
  locale: z.enum(LANGUAGES),
});
export type Device = z.output<typeof deviceSchema>;

export const alertReplaySchema = z.object({ competitionId: idSchema, since: instantSchema });
export type AlertReplayRequest = z.output<typeof alertReplaySchema>;

interface PushMessageBase {
  /** Equal for each delivery of the same alert. */
  id: string;
  competitionId: string;
  sentAt: string;
}

export interface NoticePushMessage extends PushMessageBase {
  kind: 'notice';
  title: string;
  priority: boolean;
  authorId: string;
}

/** Carries no message text, because a notification can appear on a locked screen. */
export interface ThreadPushMessage extends PushMessageBase, ThreadAddress {
  kind: 'message';
  senderRole: SenderRole;
}

export type PushMessage = NoticePushMessage | ThreadPushMessage;
