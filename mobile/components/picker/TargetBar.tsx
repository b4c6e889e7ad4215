import { rowTitle } from '@cbq/domain/boq/outline';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutline } from '@/hooks/boq/useOutline';
import type { BasketState } from '@/hooks/picker/useBasket';
import { layout, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { ChoiceSheet } from '../dialogs/ChoiceSheet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Says where the items will land, and lets that be another section or a new one. */
export function TargetBar({ boqId, basket }: { boqId: string; basket: BasketState }): ReactNode {
  const { t } = useTranslation();
  const { rows } = useOutline(boqId);
  const [choosing, setChoosing] = useState(false);
  const { section, after } = basket.landing;
  const name = basket.newSection
    ? t('picker.newSection', { name: basket.newSection })
    : section
      ? rowTitle(section)
      : t('picker.topLevel');

  return (
    <>
      <Tappable onPress={() => setChoosing(true)} style={[layout.row, styles.bar]}>
        <View style={layout.fill}>
          <AppText variant="caption" tone="neutral">
            {t('picker.insertInto')}
          </AppText>
          <AppText bold numberOfLines={1}>
            {after ? t('picker.after', { name, number: after.number }) : name}
          </AppText>
        </View>
        <Icon name="expand-more" />
      </Tappable>
      {choosing && (
        <ChoiceSheet
          title={t('picker.insertInto')}
          noneLabel={t('picker.topLevel')}
          choices={rows
            .filter(({ node }) => node.kind === 'section')
            .map((row) => ({ id: row.node.id, label: rowTitle(row), depth: row.depth }))}
          onChoose={(parent_id) => basket.change({ target: { parent_id }, newSection: undefined })}
          onCreate={(newSection) => {
            basket.change({ target: { parent_id: null }, newSection });
            setChoosing(false);
            return undefined;
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, minHeight: TOUCH_SIZE, paddingRight: space.sm } });
