import { parseRichText } from '@cbq/domain/rich-text';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { layout } from '@/styles/theme';

import { AppText } from '../ui/AppText';

export function RichText({ source }: { source: string }): ReactNode {
  return (
    <View style={layout.tightStack}>
      {parseRichText(source).map(({ kind, spans }, line) => (
        <View key={line} style={layout.columns}>
          {kind === 'bullet' && <AppText aria-hidden>•</AppText>}
          <AppText
            selectable
            style={layout.fill}
            {...(kind === 'heading' && { role: 'heading', variant: 'title' })}
          >
            {spans.map(({ text, bold, italic }, at) => (
              <Text key={at} style={[bold && styles.bold, italic && styles.italic]}>
                {text}
              </Text>
            ))}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bold: { fontWeight: '700' }, italic: { fontStyle: 'italic' } });
