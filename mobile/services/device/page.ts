// A phone has the app installed, and cannot be asked to stay open. See the web twin.

export function keepAppOffline(): void {}

export const askBeforeClosing = (): (() => void) => () => undefined;
