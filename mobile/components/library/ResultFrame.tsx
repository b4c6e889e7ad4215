import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, radius } from '@/styles/theme';

/** The card around a result. In a browser, the outlined one is kept in view for the arrow keys. */
export function ResultFrame({ outlined, children }: { outlined?: boolean; children: ReactNode }): ReactNode {
  const frame = useRef<View & Partial<Pick<HTMLElement, 'scrollIntoView'>>>(null);
  useEffect(() => {
    if (outlined) frame.current?.scrollIntoView?.({ block: 'nearest' });
  }, [outlined]);
  return (
    <View ref={frame} style={[styles.card, outlined && layout.focused]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.field,
    backgroundColor: palette.field,
  },
});
