import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmHost } from '@/components/dialogs/ConfirmHost';
import { RouteGuard } from '@/components/layout/RouteGuard';
import { StoreNotices } from '@/components/sync/StoreNotices';
import { ICON_FONT } from '@/components/ui/Icon';
import { NoticeHost } from '@/components/ui/NoticeHost';
import { SessionProvider } from '@/context/SessionContext';
import { WorkspaceProvider } from '@/context/WorkspaceContext';
import { keepAppOffline } from '@/services/device/page';
import { layout } from '@/styles/theme';

void SplashScreen.preventAutoHideAsync();

function Routes(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => keepAppOffline(), []);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <RouteGuard name={route.name}>{children}</RouteGuard>}
    />
  );
}

export default function AppLayout(): ReactNode {
  const [fontLoaded, fontError] = useFonts(ICON_FONT);
  // A browser redraws text when its font arrives, so it need not wait.
  if (!fontLoaded && !fontError && Platform.OS !== 'web') return null;

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SessionProvider>
        <WorkspaceProvider>
          <StoreNotices />
          <ConfirmHost>
            <Routes />
          </ConfirmHost>
        </WorkspaceProvider>
      </SessionProvider>
      <NoticeHost />
      <StatusBar style="dark" />
    </GestureHandlerRootView>
  );
}
