import { z } from 'zod';
import {
  MAX_NOTICE_BODY_LENGTH,
  MAX_NOTICE_TITLE_LENGTH,
  NOTICE_AUDIENCES,
  type NoticeAudience,
} from '../constants/messaging';
import { clientIdSchema } from './fields';
import type { Athlete } from './roster';

const versionSchema = z.int32().positive();

export const noticeFieldsSchema = z.object({
  title: z.string().trim().min(1).max(MAX_NOTICE_TITLE_LENGTH),
  body: z.string().trim().max(MAX_NOTICE_BODY_LENGTH),
  priority: z.boolean(),
  audience: z.enum(NOTICE_AUDIENCES),
});

export const noticeInputSchema = noticeFieldsSchema.extend({ clientId: clientIdSchema.optional() });
export type NoticeInput = z.output<typeof noticeInputSchema>;

export const noticeChangesSchema = noticeFieldsSchema
  .extend({ pinned: z.boolean(), version: versionSchema })
  .partial();
export type NoticeChanges = z.output<typeof noticeChangesSchema>;

export const noticeListQuerySchema = z.object({ recent: z.stringbool().default(false) });

export const noticeReadInputSchema = z.object({ version: versionSchema.optional() });

export interface Notice {
  id: string;
  /** Null for a notice of the whole event. */
  competitionId: string | null;
  /** Set only for a notice of the whole event. */
  eventId: string | null;
  /** Each competition and each event counts from 1. */
  number: number;
  title: string;
  body: string;
  priority: boolean;
  /** True for a priority notice until an organiser unpins it. */
  pinned: boolean;
  audience: NoticeAudience;
  /** Increases with each amendment. A confirmation applies to one version. */
  version: number;
  publishedAt: string;
  amendedAt: string | null;
  authorId: string;
}

export interface NoticeRead {
  noticeId: string;
  version: number;
  deviceId: string;
  confirmedAt: string;
}

/** The confirmations of the current version of one priority notice. */
export interface ConfirmationSummary {
  notice: Omit<Notice, 'body'>;
  athleteCount: number;
  confirmedAthleteCount: number;
  /** Devices that confirmed with a shared code, which names no athlete. */
  anonymousCount: number;
}

export type AthleteIdentity = Pick<Athlete, 'id' | 'name' | 'bib' | 'delegation'>;
