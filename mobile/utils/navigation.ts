import { type Href, router } from 'expo-router';

/** A screen opened by its address has nothing behind it, so it names where to go instead. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Leaves every open screen, as when the company changes. */
export function restartAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
