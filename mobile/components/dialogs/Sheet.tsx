import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/hooks/core/useIsWide';
import { layout, palette, radius, space } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { AboveKeyboard } from '../layout/AboveKeyboard';
import { TitleBar } from '../layout/TitleBar';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes most of the screen's height, for content that scrolls by itself. Otherwise it fits its content. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
  /** A sheet is usually shown by rendering it. These two are for acting only once it has gone. */
  visible?: boolean;
  onDismiss?: () => void;
}

/** Rises from the bottom of a phone, and is a centred card on a wide window. */
export function Sheet({
  title,
  onClose,
  tall,
  footer,
  children,
  visible = true,
  onDismiss,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Overlay transparent label={title} {...{ visible, onClose, onDismiss }}>
      <AboveKeyboard
        spare={insets.bottom}
        style={[styles.ground, wide && styles.centred, { paddingTop: insets.top + space.xxl }]}
      >
        <View
          style={[styles.sheet, wide && styles.card, tall && styles.tall, { paddingBottom: insets.bottom }]}
        >
          <TitleBar title={title}>
            <IconButton icon="close" label={t('common.close')} tabIndex={-1} onPress={onClose} />
          </TitleBar>
          {tall ? (
            <View style={layout.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[layout.padded, layout.stack]}
            >
              {children}
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.behind]}
        />
      </AboveKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: { justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  behind: { zIndex: 0 },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.ground,
  },
  card: { borderRadius: radius.card, marginBottom: space.xxl },
  tall: { height: 720 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});
