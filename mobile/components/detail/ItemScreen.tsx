import type { BoqNode } from '@cbq/domain/models';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useOutline } from '@/hooks/boq/useOutline';
import { useCanWrite, useRow } from '@/hooks/core/useStore';
import { useItemForm } from '@/hooks/detail/useItemForm';
import { showNotice } from '@/utils/notices';

import { IconButton } from '../buttons/IconButton';
import { DocumentsGroup } from '../documents/DocumentsGroup';
import { TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { KpdField } from '../invoices/KpdField';
import { Group } from '../layout/Group';
import { Screen } from '../layout/Screen';
import { SaveToLibrarySheet } from '../library/SaveToLibrarySheet';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { ItemFigures } from './ItemFigures';
import { RichText } from './RichText';
import { RichTextField } from './RichTextField';
import { LETTERS_A_LINE, ShortTextField } from './ShortTextField';

export function ItemScreen({ node }: { node: BoqNode }): ReactNode {
  const { t } = useTranslation();
  const bill = useRow('boqs', node.boq_id);
  const row = useOutline(node.boq_id).rows.find((each) => each.node.id === node.id);
  const form = useItemForm(node);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  // Typing that began before someone locked the bill stays on screen.
  const editable = (useCanWrite('boq-nodes') && !bill?.locked) || isDirty;
  const canSaveToLibrary = useCanWrite('library-items');
  const [saving, setSaving] = useState(false);
  // A phone's field grows with its text, and a browser's must be told.
  const descriptionLines =
    Platform.OS === 'web' ? Math.min(20, Math.ceil(node.description.length / LETTERS_A_LINE)) : undefined;
  const saveToLibrary = (): void =>
    isDirty ? showNotice(t('detail.saveFirst'), { tone: 'warning' }) : setSaving(true);

  const frame = {
    title: t(node.kind === 'item' ? 'detail.item' : 'detail.sectionNumber', { number: row?.number ?? '' }),
    subtitle: bill?.title,
    above: `/projects/${node.project_id}/boqs/${node.boq_id}` as const,
    actions: canSaveToLibrary && (
      <IconButton icon="library-add" label={t('boq.saveToLibrary')} onPress={saveToLibrary} />
    ),
  };
  const summary = (
    <>
      {bill?.locked && <Banner tone="warning" icon="lock-outline" message={t('detail.lockedNotice')} />}
      {row && <ItemFigures row={row} />}
      {saving && <SaveToLibrarySheet boqId={node.boq_id} ids={[node.id]} onClose={() => setSaving(false)} />}
    </>
  );
  const documents = (
    <Group title={t('projects.tab_documents')}>
      <DocumentsGroup tag={{ project_id: node.project_id, node_id: node.id }} />
    </Group>
  );

  return editable ? (
    <FormScreen {...frame} form={form}>
      {summary}
      <ShortTextField
        control={control}
        name="short_text"
        label={t('common.shortText')}
        onSubmitEditing={form.submit}
      />
      <TextField
        control={control}
        name="description"
        label={t('common.description')}
        multiline
        numberOfLines={descriptionLines}
      />
      <KpdField control={control} name="classification_code" label={t('common.kpd')} />
      <RichTextField control={control} name="spec" label={t('detail.spec')} />
      {documents}
    </FormScreen>
  ) : (
    <Screen {...frame} scroll>
      {summary}
      <AppText selectable variant="title">
        {node.short_text}
      </AppText>
      {!!node.description && <AppText selectable>{node.description}</AppText>}
      {!!node.classification_code && (
        <AppText tone="neutral">{`${t('common.kpd')}: ${node.classification_code}`}</AppText>
      )}
      {!!node.spec && (
        <Group title={t('detail.spec')}>
          <RichText source={node.spec} />
        </Group>
      )}
      {documents}
    </Screen>
  );
}
