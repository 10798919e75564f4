/** A multipart body with one file. */
export function buildUploadForm(
  fileFieldName: 'photo' | 'document',
  bytes: Uint8Array,
  fields: Record<string, string | boolean> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append(fileFieldName, new Blob([new Uint8Array(bytes)]));
  return form;
}
