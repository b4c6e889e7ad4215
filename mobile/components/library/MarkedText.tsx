import type { Span } from '@cbq/domain/library/search/preview';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { palette } from '@/styles/theme';

/** An excerpt with its matched words, and the words that set it apart, marked. Goes inside an `AppText`. */
export function MarkedText({ spans }: { spans: Span[] }): ReactNode {
  return spans.map(({ text, mark }, at) =>
    mark ? (
      <Text key={at} style={styles[mark]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700', color: palette.primaryDark },
  differs: { fontWeight: '600', color: palette.text, backgroundColor: palette.warningTint },
});
