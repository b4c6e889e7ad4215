import { renumberRows } from '@cbq/domain/boq/editing';
import type { Place } from '@cbq/domain/boq/operations';
import type { Boq, BoqNode } from '@cbq/domain/models';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBillEdits, useUndoKeys } from '@/hooks/boq/useBillEdits';
import { useBillView } from '@/hooks/boq/useBillView';
import { useOutline } from '@/hooks/boq/useOutline';
import { useIsWide } from '@/hooks/core/useIsWide';
import { useCanWrite } from '@/hooks/core/useStore';
import { layout, space } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { SearchBox } from '../data/SearchBox';
import { type MenuAction, MenuButton } from '../dialogs/ActionMenu';
import { ExportSheet } from '../exporting/ExportSheet';
import { Screen } from '../layout/Screen';
import { LibraryBanners } from '../picker/LibraryBanners';
import { LibraryPicker } from '../picker/LibraryPicker';
import { Banner } from '../ui/Banner';
import { BillBar } from './BillBar';
import { type BillDialog, BillDialogs } from './BillDialogs';
import { BillList } from './BillList';

/** From this window width the table's columns fit beside the picker. */
const TABLE_BESIDE_PICKER = 1200;

export function BillEditor({ boq }: { boq: Boq }): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { width } = useWindowDimensions();
  const outline = useOutline(boq.id);
  const { rows } = outline;
  const view = useBillView(rows);
  const edits = useBillEdits(boq);
  const maySave = useCanWrite('library-items');
  const [dialog, show] = useState<BillDialog>();
  const [picker, setPicker] = useState<{ target?: Place }>();
  const [exporting, setExporting] = useState(false);
  const inFront = usePathname().endsWith(`/boqs/${boq.id}`);
  useUndoKeys(edits.step, edits.editable && inFront && !dialog);

  const open = (node: BoqNode): void => router.push(`/projects/${boq.project_id}/items/${node.id}`);
  const sectionIds = (): Set<string> =>
    new Set(rows.filter((row) => row.descendants > 0).map(({ node }) => node.id));
  const actions: MenuAction[] = [
    { label: t('boq.find'), icon: 'search', onPress: () => view.setQuery('') },
    {
      label: t('boq.recap'),
      icon: 'pie-chart',
      onPress: () => router.push(`/projects/${boq.project_id}/boqs/recap/${boq.id}`),
    },
    { label: t('boq.export'), icon: 'ios-share', onPress: () => setExporting(true) },
    view.collapsed.size > 0
      ? { label: t('boq.expandAll'), icon: 'unfold-more', onPress: () => view.setCollapsed(new Set()) }
      : { label: t('boq.collapseAll'), icon: 'unfold-less', onPress: () => view.setCollapsed(sectionIds()) },
    edits.editable && {
      label: t('boq.renumber'),
      icon: 'format-list-numbered',
      onPress: () => edits.perform(renumberRows(rows)),
    },
    maySave &&
      rows.length > 0 && {
        label: t('boq.saveBill'),
        icon: 'bookmark-add',
        onPress: () => show({ type: 'library' }),
      },
  ];

  return (
    <Screen title={boq.title} actions={<MenuButton title={boq.title} actions={actions} />}>
      <View style={styles.columns}>
        <View style={layout.fill}>
          {boq.locked && <Banner icon="lock" tone="neutral" message={t('boq.locked')} />}
          {edits.editable && (
            <LibraryBanners boq={boq} pickerOpen={!!picker} onOpenPicker={() => setPicker({})} />
          )}
          {view.query !== undefined && (
            <View style={[layout.row, styles.find]}>
              <View style={layout.fill}>
                <SearchBox autoFocus label={t('boq.find')} value={view.query} onChangeText={view.setQuery} />
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={() => view.setQuery(undefined)} />
            </View>
          )}
          <BillList
            view={view}
            edits={edits}
            table={wide && (!picker || width >= TABLE_BESIDE_PICKER)}
            onOpen={open}
            onEdit={(node) => show({ type: 'form', subject: { node } })}
            onMenu={(node) => show({ type: 'menu', ids: [node.id] })}
          />
          <BillBar
            outline={outline}
            view={view}
            edits={edits}
            inOneLine={wide && !picker}
            onAdd={() => show({ type: 'add' })}
            onLibrary={() => setPicker({})}
            onSelectionMenu={() => show({ type: 'menu', ids: [...view.selected] })}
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
      {exporting && <ExportSheet boq={boq} onClose={() => setExporting(false)} />}
      {dialog && (
        <BillDialogs
          {...{ dialog, rows, view, edits, show }}
          boqId={boq.id}
          onOpen={open}
          onLibrary={(target) => setPicker({ target })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  find: { padding: space.sm },
});
