import { BackHandler } from 'react-native';

/** Back asks the newest handler first, until one says that it took the press. Returns the function that stops it. */
export function onBackButton(handle: () => boolean): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', handle);
  return () => listener.remove();
}
