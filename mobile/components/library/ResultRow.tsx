import type { Preview } from '@cbq/domain/library/search/preview';
import type { Reason } from '@cbq/domain/library/usage';
import type { LibraryItem } from '@cbq/domain/models';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_SIZE } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { FullText } from './FullText';
import { MarkedText } from './MarkedText';
import { ResultFacts } from './ResultFacts';
import { ResultFrame } from './ResultFrame';

interface ResultRowProps {
  item: LibraryItem;
  preview: Preview | undefined;
  alreadyAt?: string;
  inBasket?: boolean;
  /** Why it is offered before any typing. */
  reason?: Reason;
  outlined?: boolean;
  /** Without it, a tap shows the full text. */
  onPick?: (item: LibraryItem) => void;
}

export const ResultRow = memo(function ResultRow({
  item,
  preview,
  alreadyAt,
  inBasket,
  reason,
  outlined,
  onPick,
}: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  // Lists reuse a row for other items.
  const [openId, setOpenId] = useState<string>();
  const open = openId === item.id;
  const toggle = (): void => setOpenId(open ? undefined : item.id);

  return (
    <ResultFrame outlined={outlined}>
      <View style={styles.top}>
        <Tappable testID="result" onPress={onPick ? () => onPick(item) : toggle} style={styles.main}>
          <AppText>{open || !preview ? item.short_text : <MarkedText spans={preview.title} />}</AppText>
          {!open && !!preview?.detail.length && (
            <AppText variant="small" tone="neutral" numberOfLines={2}>
              <MarkedText spans={preview.detail} />
            </AppText>
          )}
          <ResultFacts
            price={item.default_price}
            priced={item.price_date}
            unit={item.unit}
            {...{ alreadyAt, inBasket, reason }}
          />
        </Tappable>
        <IconButton
          icon={open ? 'expand-less' : 'expand-more'}
          label={t('picker.fullText')}
          aria-expanded={open}
          onPress={toggle}
        />
      </View>
      {open && <FullText item={item} />}
    </ResultFrame>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 1, minHeight: TOUCH_SIZE, gap: 2, paddingVertical: space.sm, paddingLeft: space.md },
});
