const TOGGLE_SELECTOR = '[role=tab], [role=radio], [role=checkbox], [role=switch]';
const GROUP_SELECTOR = '[role=tablist], [role=radiogroup]';

function getFocusStep(key: string): number | undefined {
  const forwardStep = document.dir === 'rtl' ? -1 : 1;
  return { ArrowRight: forwardStep, ArrowLeft: -forwardStep, ArrowDown: 1, ArrowUp: -1 }[key];
}

function handleKeyDown(event: KeyboardEvent): void {
  const control = event.target;
  if (!(control instanceof HTMLElement) || !control.matches(TOGGLE_SELECTOR)) return;
  const group = control.closest(GROUP_SELECTOR);
  const focusStep = getFocusStep(event.key);
  if (event.key === ' ') {
    event.preventDefault();
    if (!event.repeat) control.click();
  } else if (group && focusStep && !event.altKey) {
    event.preventDefault();
    const controls = [...group.querySelectorAll<HTMLElement>(TOGGLE_SELECTOR)];
    controls.at((controls.indexOf(control) + focusStep) % controls.length)?.focus();
  }
}

/** Adds Space and the arrow keys to tabs and toggles, for which React Native for Web handles only Enter. */
export function enableKeyboardControls(): void {
  document.addEventListener('keydown', handleKeyDown);
}
