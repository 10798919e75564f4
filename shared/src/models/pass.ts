import { z } from 'zod';
import { MAX_PASS_COUNT } from '../constants/access';
import type { Competition } from './competition';

// The most characters that a QR code holds.
const qrPayloadSchema = z.string().max(7089);

export const passCheckSchema = z.object({ qrPayload: qrPayloadSchema });

export const passSyncSchema = z.object({
  qrPayloads: z.array(qrPayloadSchema).max(MAX_PASS_COUNT).default([]),
});

export interface PassHolder {
  holderName: string;
  category: string;
  bib: string | null;
  delegation: string | null;
}

export interface EventPass extends PassHolder {
  /** Null in a competition outside an event. `eventName` is then the competition's name. */
  eventId: string | null;
  eventName: string;
  participantId: string;
  athleteId: string;
  teamIds: string[];
  sports: Pick<Competition, 'id' | 'name' | 'sport'>[];
  qrPayload: string;
  issuedAt: string;
}

export interface PassSync {
  /** The passes of the request's access tokens. */
  passes: EventPass[];
  /** Those of the request's `qrPayloads` that are no longer valid. */
  revokedPayloads: string[];
}

export type PassCheck =
  | { valid: false }
  | (PassHolder & {
      valid: true;
      /** False when the holder is withdrawn from this sport, or takes part only in other sports of the event. */
      isEntered: boolean;
    });
