import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Overlay } from '../dialogs/Overlay';
import { Screen, type ScreenProps } from './Screen';

/** A screen laid over the bill, which stays as it is underneath. */
export function CoverScreen(screen: ScreenProps): ReactNode {
  return (
    <Overlay label={screen.title} onClose={() => screen.onBack?.()}>
      {/* An overlay is a native window of its own, with its own insets. */}
      <SafeAreaProvider>
        <Screen {...screen} inOverlay />
      </SafeAreaProvider>
    </Overlay>
  );
}
