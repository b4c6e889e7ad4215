import { type Mark, type TextRange, toggleMark } from '@cbq/domain/rich-text-marks';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { layout } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { bind } from '../form/fields';
import { TextBox, type TextBoxProps } from '../form/TextBox';
import { AppText } from '../ui/AppText';
import { RichText } from './RichText';

const TOOLS = [
  { mark: 'bold', icon: 'format-bold' },
  { mark: 'italic', icon: 'format-italic' },
  { mark: 'heading', icon: 'title' },
  { mark: 'bullet', icon: 'format-list-bulleted' },
] as const;

function RichTextBox(box: TextBoxProps): ReactNode {
  const { t } = useTranslation();
  const source = box.value ?? '';
  const input = useRef<TextInput>(null);
  const selection = useRef<TextRange>({ start: 0, end: 0 });
  // Only a tool places the selection, since a field that always does loses keys on Android.
  const [placed, setPlaced] = useState<TextRange>();

  const toggle = (mark: Mark): void => {
    const next = toggleMark({ source, selection: selection.current }, mark);
    selection.current = next.selection;
    box.onChange(next.source);
    setPlaced(next.selection);
    input.current?.focus();
  };

  return (
    <TextBox
      {...box}
      multiline
      ref={input}
      selection={placed}
      onSelectionChange={({ nativeEvent }) => {
        selection.current = nativeEvent.selection;
        setPlaced(undefined);
      }}
    >
      <View style={layout.row}>
        {TOOLS.map(({ mark, icon }) => (
          <IconButton key={mark} icon={icon} label={t(`detail.${mark}`)} onPress={() => toggle(mark)} />
        ))}
      </View>
      {source.trim() !== '' && (
        <View style={layout.card}>
          <AppText variant="caption" tone="neutral">
            {t('detail.preview')}
          </AppText>
          <RichText source={source} />
        </View>
      )}
    </TextBox>
  );
}

export const RichTextField = bind(RichTextBox);
