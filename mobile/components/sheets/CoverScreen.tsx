import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from '../layout/Screen';

/** A screen laid over the bill, which stays as it is underneath. */
export function CoverScreen(screen: ScreenProps): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={screen.title}
      onRequestClose={() => screen.onBack?.()}
    >
      {/* A modal is a native window of its own, with its own insets. */}
      <SafeAreaProvider>
        <Screen {...screen} />
      </SafeAreaProvider>
    </Modal>
  );
}
