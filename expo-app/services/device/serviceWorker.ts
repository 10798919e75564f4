/** A phone app is installed whole, so it starts offline without a service worker. */
export function registerServiceWorker(): void {}

export async function updateServiceWorker(): Promise<void> {}
