import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

/** A detail led by a small icon. Without text it shows nothing. */
export function InfoLine({ icon, text }: { icon: IconName; text: string | null | undefined }): ReactNode {
  return (
    !!text && (
      <View style={layout.row}>
        <Icon name={icon} size={16} />
        <AppText variant="small" tone="neutral" style={layout.fill}>
          {text}
        </AppText>
      </View>
    )
  );
}
