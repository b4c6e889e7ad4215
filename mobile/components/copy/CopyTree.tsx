import { type OutlineRow, rowTitle } from '@cbq/domain/boq/outline';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBillView } from '@/hooks/boq/useBillView';
import type { CopyRows } from '@/hooks/copy/useCopyRows';
import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, space, TOUCH_SIZE } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { Tappable } from '../buttons/Tappable';
import { SearchBox } from '../data/SearchBox';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';

interface CopyLineProps {
  row: OutlineRow;
  ticked: boolean;
  collapsed: boolean;
  onTick: () => void;
  /** Absent where the row cannot fold. */
  onFold?: () => void;
}

function CopyLine({ row, ticked, collapsed, onTick, onFold }: CopyLineProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { node, depth, amount } = row;
  const isSection = node.kind === 'section';
  const name = rowTitle(row);
  return (
    <View style={[layout.column, styles.line, isSection && depth === 0 && styles.section]}>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        onPress={onTick}
        style={[
          layout.row,
          layout.fill,
          styles.tick,
          { paddingLeft: space.lg + Math.min(depth, 4) * space.md },
        ]}
      >
        <Icon
          name={ticked ? 'check-box' : 'check-box-outline-blank'}
          color={ticked ? palette.primaryDark : palette.textSecondary}
        />
        <View style={layout.fill}>
          <AppText variant="small" bold={isSection} numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {isSection
              ? format.euro(amount)
              : `${format.quantity(node.quantity)} ${node.unit} × ${format.money(node.unit_price)}`}
          </AppText>
        </View>
      </Tappable>
      {onFold && (
        <IconButton
          icon={collapsed ? 'chevron-right' : 'expand-more'}
          label={t('sheets.rowsOf', { name })}
          aria-expanded={!collapsed}
          onPress={onFold}
        />
      )}
    </View>
  );
}

const SHORT_BILL_ROWS = 30;

/** A long bill opens as its sections, so that the wanted one is a glance away. */
function foldedAtFirst(rows: OutlineRow[]): Set<string> {
  const sections = rows.filter(({ descendants }) => descendants > 0 && descendants < rows.length - 1);
  return new Set(rows.length > SHORT_BILL_ROWS ? sections.map(({ node }) => node.id) : []);
}

/** An earlier bill's rows, to search and tick. */
export function CopyTree({ rows, copy }: { rows: OutlineRow[]; copy: CopyRows }): ReactNode {
  const { t } = useTranslation();
  const view = useBillView(rows, foldedAtFirst(rows));
  const searching = !!view.query?.trim();
  const anyTicked = copy.chosen.length > 0;
  return (
    <>
      <View style={[layout.column, layout.row, styles.tools]}>
        <SearchBox label={t('common.search')} value={view.query ?? ''} onChangeText={view.setQuery} />
        {(anyTicked || !searching) && (
          <PushButton
            variant="text"
            label={t(anyTicked ? 'sheets.tickNone' : 'sheets.tickAll')}
            onPress={() => copy.tickAll(!anyTicked)}
          />
        )}
      </View>
      <View style={layout.fill}>
        <FlashList
          data={view.shown}
          keyExtractor={({ node }) => node.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<EmptyState icon="search-off" title={t('common.noMatches')} />}
          renderItem={({ item: row }) => (
            <CopyLine
              row={row}
              ticked={copy.ticked.has(row.node.id)}
              collapsed={view.collapsed.has(row.node.id)}
              onTick={() => copy.toggle(row.node.id)}
              onFold={row.descendants > 0 && !searching ? () => view.toggleCollapsed(row.node.id) : undefined}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: palette.border },
  section: { backgroundColor: palette.primaryTint },
  tick: { minHeight: TOUCH_SIZE, paddingVertical: space.sm, paddingRight: space.sm },
});
