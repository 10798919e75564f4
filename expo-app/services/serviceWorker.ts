/** A phone app is installed whole, so it starts offline without a service worker. */
export function registerServiceWorker(): void {}
