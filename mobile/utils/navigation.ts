import { type Href, router } from 'expo-router';

import { screenAbove } from './screenAbove';

/** A screen that a browser opened by its address has nothing behind it, and gives way to the one above it. */
export function goBack(above?: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(above ?? (screenAbove(globalThis.location?.pathname ?? '/') as Href));
}

/** Leaves every open screen, as when the company changes. */
export function restartAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
