export type DocumentKind = 'pdf' | 'image' | 'text' | 'spreadsheet' | 'presentation';

/** The allow-list of document formats, by the MIME type that their content has. */
export const DOCUMENT_TYPES = {
  'application/pdf': { kind: 'pdf', extension: 'pdf' },
  'image/jpeg': { kind: 'image', extension: 'jpg' },
  'image/png': { kind: 'image', extension: 'png' },
  'image/webp': { kind: 'image', extension: 'webp' },
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': {
    kind: 'text',
    extension: 'docx',
  },
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': {
    kind: 'spreadsheet',
    extension: 'xlsx',
  },
  'application/vnd.openxmlformats-officedocument.presentationml.presentation': {
    kind: 'presentation',
    extension: 'pptx',
  },
  'application/vnd.oasis.opendocument.text': { kind: 'text', extension: 'odt' },
  'application/vnd.oasis.opendocument.spreadsheet': { kind: 'spreadsheet', extension: 'ods' },
  'application/vnd.oasis.opendocument.presentation': { kind: 'presentation', extension: 'odp' },
} as const satisfies Record<string, { kind: DocumentKind; extension: string }>;

export type DocumentMimeType = keyof typeof DOCUMENT_TYPES;

export const DOCUMENT_MIME_TYPES = Object.keys(DOCUMENT_TYPES) as DocumentMimeType[];
