import { z } from 'zod';
import {
  MAX_CHANNEL_NAME_LENGTH,
  MAX_MESSAGE_LENGTH,
  SENDER_ROLES,
  type SenderRole,
} from '../constants/messaging';
import { clientIdSchema, idSchema } from './fields';
import type { AthleteIdentity } from './notice';

export const channelInputSchema = z.object({ name: z.string().trim().min(1).max(MAX_CHANNEL_NAME_LENGTH) });

export const messageInputSchema = z.object({
  text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  clientId: clientIdSchema.optional(),
  /** The thread's owner. Defaults to the sending participant, or for an organiser to all participants. */
  participantId: idSchema.nullish(),
  /** For a device that holds both roles. Defaults to the higher one. */
  senderRole: z.enum(SENDER_ROLES).optional(),
});
export type MessageInput = z.output<typeof messageInputSchema>;

export const messagePageQuerySchema = z.object({
  participantId: idSchema.optional(),
  before: idSchema.optional(),
});

export interface Channel {
  id: string;
  competitionId: string;
  name: string;
}

export interface ThreadAddress {
  competitionId: string;
  channelId: string;
  /** Null addresses all participants: such a message appears in each of their threads. */
  participantId: string | null;
}

export interface Message extends Omit<ThreadAddress, 'competitionId'> {
  id: string;
  senderId: string;
  senderRole: SenderRole;
  text: string;
  clientId: string | null;
  sentAt: string;
}

export interface ThreadSummary extends ThreadAddress {
  /** Set when the participant redeemed a personal code. */
  athlete: AthleteIdentity | null;
  lastSenderRole: SenderRole;
  lastSentAt: string;
  /** The start of the last message. */
  preview: string;
}
