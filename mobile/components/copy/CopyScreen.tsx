import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyRows } from '@/hooks/copy/useCopyRows';
import { type EarlierBill, useEarlierBill } from '@/hooks/copy/useEarlierBill';
import { useIsWide } from '@/hooks/core/useIsWide';
import { useProjectChoices } from '@/hooks/projects/useProjectChoices';
import { layout } from '@/styles/theme';

import { ChoiceBox } from '../form/ChoiceBox';
import { NotReady } from '../layout/NotReady';
import type { BringRowsProps } from '../sheets/BringRows';
import { CoverScreen } from '../layout/CoverScreen';
import { EmptyState } from '../ui/EmptyState';
import { CopyFooter } from './CopyFooter';
import { CopyTree } from './CopyTree';

const NO_ROWS: OutlineRow[] = [];

/** What stands in for the rows until there are some to tick. */
function NothingToTick({ source }: { source: EarlierBill }): ReactNode {
  const { t } = useTranslation();
  const { projectId, bills, boqId, outline, failure } = source;
  if (outline) return <EmptyState icon="list-alt" title={t('boq.empty')} />;
  if (bills?.length === 0)
    return <EmptyState icon="list-alt" title={t('sheets.noBills')} hint={t('sheets.noBillsHint')} />;
  if (!projectId || (bills && !boqId))
    return (
      <EmptyState
        icon="file-copy"
        title={t(projectId ? 'sheets.chooseBill' : 'sheets.chooseProject')}
        hint={t('sheets.copyHint')}
      />
    );
  if (failure && !failure.unreachable) return <EmptyState icon="error-outline" title={failure.message} />;
  return <NotReady state={failure ? 'unreachable' : 'loading'} />;
}

export function CopyScreen({ boqId, target, onClose, onInserted }: BringRowsProps): ReactNode {
  const { t } = useTranslation();
  const wide = useIsWide();
  const projects = useProjectChoices();
  const source = useEarlierBill(boqId);
  const rows = source.outline?.rows ?? NO_ROWS;
  const copy = useCopyRows(boqId, target, rows);
  const insert = (): void => {
    const ids = copy.insert();
    if (!ids) return;
    onInserted(ids);
    onClose();
  };

  return (
    <CoverScreen
      title={t('sheets.copyTitle')}
      onBack={onClose}
      footer={rows.length > 0 && <CopyFooter boqId={boqId} copy={copy} onInsert={insert} />}
    >
      <View style={[layout.column, layout.padded, wide ? layout.columns : layout.tightStack, styles.source]}>
        <ChoiceBox
          label={t('sheets.project')}
          style={wide && layout.fill}
          choices={projects}
          value={source.projectId}
          onChange={source.chooseProject}
        />
        <ChoiceBox
          label={t('sheets.bill')}
          style={wide && layout.fill}
          disabled={!source.bills?.length}
          choices={(source.bills ?? []).map(({ id, title, version }) => ({
            id,
            label: title,
            detail: t('detail.version', { version }),
          }))}
          value={source.boqId}
          onChange={source.chooseBill}
        />
      </View>
      {rows.length > 0 ? (
        <CopyTree key={source.boqId} rows={rows} copy={copy} />
      ) : (
        <NothingToTick source={source} />
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({ source: { paddingBottom: 0 } });
