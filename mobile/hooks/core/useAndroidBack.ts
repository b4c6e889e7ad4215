import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** While there is an `onBack`, Android's back button calls it and does not leave the screen. */
export function useAndroidBack(onBack: (() => void) | false | null | undefined): void {
  const navigation = use(NavigationContext);
  const handle = useStableCallback(() => {
    // A screen that another one covers is still mounted.
    if (!onBack || navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });
  const active = !!onBack && Platform.OS === 'android';
  useEffect(() => {
    if (!active) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', handle);
    return () => listener.remove();
  }, [active, handle]);
}
