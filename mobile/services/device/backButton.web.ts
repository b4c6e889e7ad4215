// The Navigation API, which the compiler's types lack. A browser without it simply goes back.
interface NavigateEvent extends Event {
  navigationType: string;
  userInitiated: boolean;
  destination: { index: number };
}
const { navigation } = window as { navigation?: EventTarget & { currentEntry: { index: number } } };

const handlers: (() => boolean)[] = [];

navigation?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated, cancelable, destination } = event as NavigateEvent;
  const back = navigationType === 'traverse' && destination.index < navigation.currentEntry.index;
  if (back && userInitiated && cancelable && handlers.findLast((handle) => handle())) event.preventDefault();
});

export function onBackButton(handle: () => boolean): () => void {
  handlers.push(handle);
  return () => void handlers.splice(handlers.indexOf(handle), 1);
}
