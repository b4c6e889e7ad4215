import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout, palette, space } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { FieldFrame, type Labelled } from './FieldFrame';

interface OpenerBoxProps extends Labelled {
  text: string | undefined;
  /** What no value means, where it is allowed. */
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like a field, and opens whatever picks its value. */
export function OpenerBox({
  text,
  placeholder,
  icon,
  onPress,
  disabled,
  ...frame
}: OpenerBoxProps): ReactNode {
  const { t } = useTranslation();
  const shown = text || placeholder || t('common.choose');
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${shown}`}
        onPress={onPress}
        disabled={disabled}
        style={[layout.field, !!frame.error && layout.invalid]}
      >
        <AppText tone={text ? undefined : 'neutral'} numberOfLines={2} style={styles.text}>
          {shown}
        </AppText>
        <Icon name={icon} size={20} color={palette.textSecondary} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: space.xs } });
