import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';

interface StepperProps {
  labels: { previous: string; next: string };
  onStep: (by: number) => void;
  children: ReactNode;
}

/** A day or a month between two arrows. */
export function Stepper({ labels, onStep, children }: StepperProps): ReactNode {
  return (
    <View style={layout.row}>
      <IconButton icon="chevron-left" label={labels.previous} onPress={() => onStep(-1)} />
      <View style={layout.fill}>{children}</View>
      <IconButton icon="chevron-right" label={labels.next} onPress={() => onStep(1)} />
    </View>
  );
}
