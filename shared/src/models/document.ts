import { z } from 'zod';
import type { DocumentMimeType } from '../media/documentTypes';
import { clientIdSchema, nameSchema } from './fields';

export const documentFieldsSchema = z.object({ title: nameSchema, reserved: z.boolean() });
export type DocumentFields = z.output<typeof documentFieldsSchema>;

// A multipart field is always a string.
const reservedSchema = z.union([z.boolean(), z.stringbool()]);

export const documentInputSchema = documentFieldsSchema.extend({
  reserved: reservedSchema.default(false),
  clientId: clientIdSchema.optional(),
});
export type DocumentInput = z.output<typeof documentInputSchema>;

export const documentChangesSchema = documentFieldsSchema.extend({ reserved: reservedSchema }).partial();
export type DocumentChanges = z.output<typeof documentChangesSchema>;

export interface CompetitionDocument extends DocumentFields {
  id: string;
  competitionId: string;
  mimeType: DocumentMimeType;
  byteCount: number;
  /** A path on the server. It changes when the file is replaced. */
  url: string;
  publishedAt: string;
}
