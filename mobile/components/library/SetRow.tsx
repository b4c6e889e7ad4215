import type { LibrarySet } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useTable } from '@/hooks/core/useStore';
import { layout, space } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { ResultFrame } from './ResultFrame';

interface SetRowProps {
  set: LibrarySet;
  /** Lists what one unit of the set holds. */
  withParts: boolean;
  outlined?: boolean;
  onPick?: (set: LibrarySet) => void;
}

export function SetRow({ set, withParts, outlined, onPick }: SetRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const items = useTable('library-items');
  const Frame = onPick ? Tappable : View;
  return (
    <ResultFrame outlined={outlined}>
      <Frame style={styles.content} {...(onPick && { onPress: () => onPick(set) })}>
        <View style={layout.row}>
          <Icon name="layers" />
          <AppText bold style={layout.fill}>
            {set.name}
          </AppText>
          <Pill tone="primary" label={[t('picker.set'), set.unit].filter(Boolean).join(' / ')} />
        </View>
        {withParts &&
          set.lines.map(({ library_item_id, factor }, at) => {
            const item = items.get(library_item_id);
            return (
              <View key={at} style={layout.row}>
                <AppText
                  variant="small"
                  tone={item ? 'neutral' : 'danger'}
                  numberOfLines={1}
                  style={layout.fill}
                >
                  {item?.short_text ?? t('library.partMissing')}
                </AppText>
                <AppText variant="small" figure>{`${format.quantity(factor)} ${item?.unit ?? ''}`}</AppText>
              </View>
            );
          })}
      </Frame>
    </ResultFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xs, padding: space.md } });
