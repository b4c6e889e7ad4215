import type { Href } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { WorkspaceContext } from '@/context/WorkspaceContext';
import { useBackButton } from '@/hooks/core/useBackButton';
import type { ScopeState } from '@/hooks/core/useScopeState';
import { layout, palette, space } from '@/styles/theme';
import { goBack } from '@/utils/navigation';

import { IconButton } from '../buttons/IconButton';
import { SyncIndicator } from '../sync/SyncIndicator';
import { AboveKeyboard } from './AboveKeyboard';
import { NotReady } from './NotReady';
import { TitleBar } from './TitleBar';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Null on a screen that has no way back. */
  onBack?: (() => void) | null;
  /** Where Back leads when nothing is behind the screen, if its address does not tell. */
  above?: Href;
  /** A tab bar stands below, and keeps clear of the home bar itself. */
  overTabs?: boolean;
  /** Offers no link to another screen, which would open unseen beneath the overlay. */
  inOverlay?: boolean;
  /** Anything but `ready` is shown in place of the content. */
  state?: ScopeState;
  /** Puts the content in a padded column that scrolls. Lists scroll by themselves. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen. */
export function Screen({
  title,
  subtitle,
  actions,
  above,
  onBack,
  overTabs,
  inOverlay,
  state = 'ready',
  scroll,
  footer,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  useBackButton(onBack);
  const back = onBack !== null && (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => (onBack ? onBack() : goBack(above))}
    />
  );
  const content = scroll ? (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.padded, layout.stack]}
    >
      {children}
    </ScrollView>
  ) : (
    <View style={layout.fill}>{children}</View>
  );

  return (
    <SafeAreaView edges={overTabs ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
      <AboveKeyboard>
        <TitleBar title={title} subtitle={subtitle} leading={back}>
          {!inOverlay && use(WorkspaceContext) && <SyncIndicator />}
          {actions}
        </TitleBar>
        {state === 'ready' ? content : <NotReady state={state} />}
        {state === 'ready' && !!footer && (
          <View style={styles.footer}>
            <View style={[layout.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ground },
  footer: { borderTopWidth: 1, borderColor: palette.border },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
