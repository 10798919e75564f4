/** A phone operates controls from a keyboard by their roles, with no help from the app. */
export function enableKeyboardControls(): void {}
