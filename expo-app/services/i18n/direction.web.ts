export async function applyDirection(language: string, isRtl: boolean): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = isRtl ? 'rtl' : 'ltr';
}
