import { rowTitle } from '@cbq/domain/boq/outline';
import { landingOf, type Target } from '@cbq/domain/library/target';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutline } from '@/hooks/boq/useOutline';
import { layout, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { type Choice, ChoiceSheet } from '../dialogs/ChoiceSheet';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const BY_CATEGORY = 'by-category';

interface TargetBarProps {
  boqId: string;
  target: Target;
  onChange: (target: Target) => void;
  /** The rows have categories, so they can be sorted into sections. */
  categorised?: boolean;
  /** Offers no new section. */
  existingOnly?: boolean;
}

/** Says where new rows will land, and lets that be another section or a new one. */
export function TargetBar({ boqId, target, onChange, categorised, existingOnly }: TargetBarProps): ReactNode {
  const { t } = useTranslation();
  const outline = useOutline(boqId);
  const [choosing, setChoosing] = useState(false);
  const { section, after, place } = useMemo(() => landingOf(outline, target.place), [outline, target.place]);
  const name = target.newSection
    ? t('picker.newSection', { name: target.newSection })
    : target.byCategory
      ? t('picker.byCategory')
      : section
        ? rowTitle(section)
        : t('picker.topLevel');
  const choices = (): Choice[] => [
    ...(categorised
      ? [{ id: BY_CATEGORY, label: t('picker.byCategory'), detail: t('picker.byCategoryHint') }]
      : []),
    ...outline.rows
      .filter(({ node }) => node.kind === 'section')
      .map((row) => ({ id: row.node.id, label: rowTitle(row), depth: row.depth })),
  ];
  const create = (newSection: string): undefined => {
    onChange({ place: { parent_id: null }, newSection });
    setChoosing(false);
  };

  return (
    <>
      <Tappable testID="target" onPress={() => setChoosing(true)} style={[layout.row, styles.bar]}>
        <View style={layout.fill}>
          <AppText variant="caption" tone="neutral">
            {t('picker.insertInto')}
          </AppText>
          <View style={styles.line}>
            <AppText bold numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            {after && !target.byCategory && (
              <AppText numberOfLines={1} style={styles.after}>
                {t('picker.after', { number: after.number })}
              </AppText>
            )}
          </View>
        </View>
        <Icon name="expand-more" />
      </Tappable>
      {choosing && (
        <ChoiceSheet
          title={t('picker.insertInto')}
          searchLabel={existingOnly ? undefined : t('picker.findOrNameSection')}
          noneLabel={t('picker.topLevel')}
          value={target.newSection ? undefined : target.byCategory ? BY_CATEGORY : place.parent_id}
          choices={choices()}
          onChoose={(id) =>
            onChange(id === BY_CATEGORY ? { byCategory: true } : { place: { parent_id: id } })
          }
          onCreate={existingOnly ? undefined : create}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: TOUCH_SIZE, paddingRight: space.sm },
  line: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  after: { flexShrink: 0, maxWidth: '50%' },
});
