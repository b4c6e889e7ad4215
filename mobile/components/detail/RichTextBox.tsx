import { applyMark, type TextRange } from '@cbq/domain/rich-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { TextBox, type TextBoxProps } from '../form/TextBox';
import { AppText } from '../ui/AppText';
import { RichText } from './RichText';

const TOOLS = [
  { mark: 'bold', icon: 'format-bold' },
  { mark: 'italic', icon: 'format-italic' },
  { mark: 'heading', icon: 'title' },
  { mark: 'bullet', icon: 'format-list-bulleted' },
] as const;

export function RichTextBox(box: TextBoxProps): ReactNode {
  const { t } = useTranslation();
  const source = box.value ?? '';
  const [selection, setSelection] = useState<TextRange>({ start: 0, end: 0 });
  return (
    <TextBox {...box} multiline onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}>
      <View style={layout.row}>
        {TOOLS.map(({ mark, icon }) => (
          <IconButton
            key={mark}
            icon={icon}
            label={t(`detail.${mark}`)}
            onPress={() => box.onChange(applyMark(source, selection, mark))}
          />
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
