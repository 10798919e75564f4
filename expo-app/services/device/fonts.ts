/** The app config embeds the fonts in phone builds, so there is nothing to register. */
export function registerFonts(): void {}
