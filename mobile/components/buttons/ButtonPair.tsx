import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/theme';

import { PushButton } from './PushButton';

type ButtonPairProps = Partial<ComponentProps<typeof PushButton>> & { onCancel: () => void };

/** A grey Cancel beside the main button, which is twice as wide and says Save unless told otherwise. */
export function ButtonPair({ onCancel, ...main }: ButtonPairProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <PushButton label={t('common.cancel')} variant="quiet" onPress={onCancel} style={styles.cancel} />
      <PushButton {...main} label={main.label ?? t('common.save')} style={styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({ cancel: { flexGrow: 1 }, main: { flexGrow: 4, flexShrink: 1 } });
