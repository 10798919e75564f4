import { DOCUMENT_TYPES, type DocumentKind } from '@loadcall/shared/media/documentTypes';
import type { CompetitionDocument } from '@loadcall/shared/models/document';
import type { VenueZone } from '@loadcall/shared/time/venueTime';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/tones';
import { joinDetails } from '@/utils/text/bidi';
import type { Formatter } from '@/utils/text/format';

interface DocumentStyle {
  icon: IconName;
  tone: Tone;
}

const STYLES_BY_KIND: Record<DocumentKind, DocumentStyle> = {
  pdf: { icon: 'document-text', tone: 'accent' },
  image: { icon: 'image', tone: 'info' },
  text: { icon: 'reader', tone: 'info' },
  spreadsheet: { icon: 'grid', tone: 'success' },
  presentation: { icon: 'easel', tone: 'warning' },
};

export function getDocumentStyle({ mimeType }: CompetitionDocument): DocumentStyle {
  return STYLES_BY_KIND[DOCUMENT_TYPES[mimeType].kind];
}

/** "PDF · 12 May · 240 kB" */
export function describeDocument(document: CompetitionDocument, zone: VenueZone, format: Formatter): string {
  return joinDetails(
    DOCUMENT_TYPES[document.mimeType].extension.toUpperCase(),
    format.formatDate(document.publishedAt, zone),
    format.formatFileSize(document.byteCount),
  );
}
