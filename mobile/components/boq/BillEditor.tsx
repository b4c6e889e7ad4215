import { placeAt } from '@cbq/domain/boq/editing';
import type { Place } from '@cbq/domain/boq/operations';
import type { Boq, BoqNode } from '@cbq/domain/models';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NO_IDS } from '@/hooks/boq/id-sets';
import { useBillEdits } from '@/hooks/boq/useBillEdits';
import { useBillView } from '@/hooks/boq/useBillView';
import { useOutline } from '@/hooks/boq/useOutline';
import { useRowActions } from '@/hooks/boq/useRowActions';
import { useSelection } from '@/hooks/boq/useSelection';
import { useUndoKeys } from '@/hooks/boq/useUndoKeys';
import { useBackButton } from '@/hooks/core/useBackButton';
import { useIsWide } from '@/hooks/core/useIsWide';
import { layout } from '@/styles/theme';

import { Screen } from '../layout/Screen';
import { LibraryBanners } from '../picker/LibraryBanners';
import { LibraryPicker } from '../picker/LibraryPicker';
import { Banner } from '../ui/Banner';
import { BillBar } from './BillBar';
import { BillDialogs } from './BillDialogs';
import { BillList } from './BillList';
import { BillMenu } from './BillMenu';
import type { BillDialog } from './dialog-props';
import { FindBar } from './FindBar';
import type { RowCommand } from './row-props';

/** From this window width the table's columns fit beside the picker. */
const TABLE_BESIDE_PICKER = 1200;

export function BillEditor({ boq }: { boq: Boq }): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { width } = useWindowDimensions();
  const outline = useOutline(boq.id);
  const { rows } = outline;
  const view = useBillView(rows);
  const selection = useSelection();
  const edits = useBillEdits(boq, view.reveal);
  const actions = useRowActions(rows, edits, (ids) => {
    if (selection.active) selection.choose(NO_IDS);
    view.reveal(ids);
  });
  const [dialog, show] = useState<BillDialog>();
  const [picker, setPicker] = useState<{ target?: Place }>();
  const inFront = usePathname().endsWith(`/boqs/${boq.id}`);
  useUndoKeys(edits.step, edits.editable && inFront && !dialog);
  useBackButton(selection.active && selection.end);
  const parts = { rows, view, selection, edits, actions, show };

  const onCommand = (node: BoqNode, command: RowCommand): void => {
    const ids = new Set([node.id]);
    if (command === 'menu') show({ type: 'menu', ids });
    else if (command === 'insert') setPicker({ target: placeAt(node) });
    else if (command === 'duplicate') actions.duplicate(ids);
    else if (command === 'delete') actions.remove(ids);
    else if (command === 'edit' && edits.editable) show({ type: 'form', subject: { node } });
    else router.push(`/projects/${boq.project_id}/items/${node.id}`);
  };
  const selectAll = (): void => selection.choose(view.matches ?? new Set(rows.map(({ node }) => node.id)));

  return (
    <Screen
      title={boq.title}
      subtitle={boq.version > 1 ? t('detail.version', { version: boq.version }) : undefined}
      actions={<BillMenu {...parts} boq={boq} />}
    >
      <View style={styles.columns}>
        <View style={layout.fill}>
          {boq.locked && <Banner icon="lock" tone="neutral" message={t('boq.locked')} />}
          {edits.editable && (
            <LibraryBanners boq={boq} pickerOpen={!!picker} onOpenPicker={() => setPicker({})} />
          )}
          {view.query !== undefined && <FindBar view={view} />}
          <BillList
            {...{ rows, view, selection, edits, onCommand }}
            table={wide && (!picker || width >= TABLE_BESIDE_PICKER)}
            onMove={actions.move}
          />
          {selection.active && (
            <Banner
              icon="checklist"
              message={
                edits.editable && !view.matches
                  ? t('boq.dragHint')
                  : t('boq.selected', { count: selection.ids.size })
              }
              action={{ label: t('common.all'), onPress: selectAll }}
            />
          )}
          <BillBar
            {...{ outline, view, selection, edits }}
            inOneLine={wide && !picker}
            onAdd={() => show({ type: 'add' })}
            onLibrary={() => setPicker({})}
            onSelectionMenu={() => show({ type: 'menu', ids: selection.ids })}
          />
        </View>
        {picker && edits.editable && (
          <LibraryPicker
            boqId={boq.id}
            target={picker.target}
            onClose={() => setPicker(undefined)}
            onInserted={(ids) => {
              setPicker(undefined);
              view.reveal(ids);
            }}
          />
        )}
      </View>
      {dialog && <BillDialogs {...parts} {...{ boq, dialog, onCommand }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
