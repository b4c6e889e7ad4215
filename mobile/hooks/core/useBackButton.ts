import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { onBackButton } from '@/services/device/backButton';

import { useStableCallback } from './useStableCallback';

/** While there is an `onBack`, Android's or the browser's Back calls it and does not leave the screen. */
export function useBackButton(onBack: (() => void) | false | null | undefined): void {
  const navigation = use(NavigationContext);
  const handle = useStableCallback(() => {
    // A screen that another one covers is still mounted.
    if (!onBack || navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });
  const active = !!onBack;
  useEffect(() => (active ? onBackButton(handle) : undefined), [active, handle]);
}
