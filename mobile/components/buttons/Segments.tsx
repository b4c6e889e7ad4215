import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/styles/theme';

import { Chip } from './Chip';

interface SegmentsProps<T extends string> {
  options: readonly T[];
  value: T;
  labelOf: (option: T) => string;
  onChange: (option: T) => void;
}

/** A row of chips, of which one is chosen. */
export function Segments<T extends string>({
  options,
  value,
  labelOf,
  onChange,
}: SegmentsProps<T>): ReactNode {
  return (
    <View style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
