import { type Day, isDay, today } from '@cbq/domain/days';
import { readTypedDay } from '@cbq/domain/typed-day';
import { type CSSProperties, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { palette, space } from '@/styles/theme';

import { Icon } from '../ui/Icon';
import type { InputProps } from './FieldFrame';
import { TextBox } from './TextBox';

const OVER_THE_ICON: CSSProperties = {
  position: 'absolute',
  top: -14,
  right: -space.md,
  width: 44,
  height: 48,
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's date input, unseen, since it writes dates in the browser's language. Only its calendar is used. */
function Calendar({ day, onPick }: { day: Day | undefined; onPick: (day: Day | null) => void }): ReactNode {
  return (
    <View>
      <Icon name="event" size={20} color={palette.textSecondary} />
      <input
        type="date"
        aria-hidden
        tabIndex={-1}
        min="1900-01-01"
        max="2099-12-31"
        value={day ?? ''}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => onPick(target.value || null)}
        style={OVER_THE_ICON}
      />
    </View>
  );
}

/** Gives a `Day`, null when empty, and for any other text a value that no schema accepts. */
export function DayBox({ value, onChange, error, ...frame }: InputProps<Day | null>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // Until the field is left, and then it shows how the text was read.
  const [typed, setTyped] = useState<string>();
  const day = value && isDay(value) ? value : undefined;
  const advice = value && !day && t('common.typeDayAs', { day: format.day(today()) });

  return (
    <TextBox
      {...frame}
      selectTextOnFocus
      autoComplete="off"
      inputMode={format.language === 'hr' ? 'decimal' : 'text'}
      placeholder={t('common.dayPattern')}
      error={error && (advice || error)}
      value={typed ?? (day ? format.day(day) : (value?.slice(1) ?? ''))}
      onChange={(text) => {
        setTyped(text);
        onChange(readTypedDay(text, format.language) ?? (text.trim() ? `?${text}` : null));
      }}
      onBlur={() => setTyped(undefined)}
      trailing={<Calendar day={day} onPick={onChange} />}
    />
  );
}
