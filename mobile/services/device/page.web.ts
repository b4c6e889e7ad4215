/** Installs the service worker that starts the app without a server. Browsers offer it on HTTPS and localhost. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  // Without signal the registration fails, and the installed worker stays.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  // A browser that is short of space may otherwise delete the queue.
  void navigator.storage?.persist();
}

/** Makes the browser ask before the tab is closed or reloaded. Returns the function that stops it. */
export function askBeforeClosing(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
