export interface SharedFile {
  /** With its extension. It may hold users' text, such as a competition's name. */
  fileName: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | ArrayBuffer;
}

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_STEM_LENGTH = 60;

/** Replaces what a file system or a URI reserves, and shortens the part before the extension. */
export function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = fileName.slice(0, extensionIndex).replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, ' ');
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${shortStem || 'Loadcall'}${fileName.slice(extensionIndex)}`;
}
