import { Keyboard, Platform, TextInput } from 'react-native';

/** Android gives a new window the keys a moment after it reports the window shown. */
const WINDOW_FOCUS_MS = 100;

let top: number | undefined;
const listeners = new Set<() => void>();

function moveTo(next: number | undefined): void {
  top = next;
  for (const listener of listeners) listener();
}

// Followed for the app's life, as a screen may open while the keyboard is already up. Android has only the
// `Did` events, and iOS reports a top of 0 for a keyboard that fades out under Reduce Motion.
for (const event of ['keyboardWillShow', 'keyboardDidShow'] as const)
  Keyboard.addListener(event, ({ endCoordinates }) => moveTo(endCoordinates.screenY || undefined));
for (const event of ['keyboardWillHide', 'keyboardDidHide'] as const)
  Keyboard.addListener(event, () => moveTo(undefined));

/** From the top of the screen. Undefined while no keyboard is shown. */
export const keyboardTop = (): number | undefined => top;

export function followKeyboard(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Android keeps the keyboard up when the focus moves to a new window, or to a field that wants no keyboard. */
export function dropAndroidKeyboard(): void {
  if (Platform.OS === 'android') Keyboard.dismiss();
}

/** In a new Android window, `autoFocus` comes too early to raise the keyboard. */
export function raiseAndroidKeyboard(): void {
  if (Platform.OS !== 'android') return;
  setTimeout(() => {
    const field = TextInput.State.currentlyFocusedInput();
    // A field that has the focus ignores `focus`.
    field?.blur();
    field?.focus();
  }, WINDOW_FOCUS_MS);
}
