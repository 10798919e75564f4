/**
 * Guards against the browser's own reload, close, Back and Forward, which the router cannot prevent.
 * Returns a function that removes the guard.
 */
export function guardBrowserNavigation(
  isLeavingAllowed: () => boolean,
  confirmLeaving: () => Promise<boolean>,
): () => void {
  const guard = new AbortController();

  async function handleNavigate(event: NavigateEvent): Promise<void> {
    if (event.navigationType !== 'traverse' || !event.cancelable || isLeavingAllowed()) return;
    event.preventDefault();
    if (await confirmLeaving()) window.navigation.traverseTo(event.destination.key);
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: guard.signal });
  // Older browsers lack the Navigation API, and go back without asking.
  window.navigation?.addEventListener('navigate', handleNavigate, { signal: guard.signal });
  return () => guard.abort();
}
