import type { Day } from '@cbq/domain/days';
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import { layout, palette } from '@/styles/theme';

import { FieldFrame, type InputProps } from './FieldFrame';

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 46,
  border: 0,
  background: 'none',
  color: palette.text,
  font: '16px system-ui, sans-serif',
};

export function DayBox({ value, onChange, ...frame }: InputProps<Day | null>): ReactNode {
  return (
    <FieldFrame {...frame}>
      <View style={[layout.field, !!frame.error && layout.invalid]}>
        <input
          type="date"
          max="9999-12-31"
          aria-label={frame.label}
          value={value ?? ''}
          onChange={({ target }) => onChange(target.value || null)}
          style={INPUT}
        />
      </View>
    </FieldFrame>
  );
}
