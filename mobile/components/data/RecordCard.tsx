import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Pill, type PillProps } from '../ui/Pill';

interface RecordCardProps {
  title: string;
  status?: PillProps | false;
  onPress?: () => void;
  /** Usually `InfoLine`s, and a `TotalLine`. */
  children?: ReactNode;
}

export function RecordCard({ title, status, onPress, children }: RecordCardProps): ReactNode {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={layout.card} {...(onPress && { onPress })}>
      <View style={layout.row}>
        <AppText variant="title" numberOfLines={onPress && 3} style={layout.fill}>
          {title}
        </AppText>
        {status && <Pill {...status} />}
      </View>
      {children}
    </Frame>
  );
}
