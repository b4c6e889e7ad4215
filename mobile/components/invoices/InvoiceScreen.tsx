import type { Invoice } from '@cbq/domain/models/invoice';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCanWrite, useRow } from '@/hooks/core/useStore';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { useInvoiceFacts } from '@/hooks/invoices/useInvoiceFacts';
import { layout, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { CardList } from '../data/CardList';
import { TotalLine } from '../data/TotalLine';
import { MenuButton } from '../dialogs/ActionMenu';
import { Screen } from '../layout/Screen';
import { AllLinesSheet, type LineSetting } from './AllLinesSheet';
import { DraftMenu } from './DraftMenu';
import { InvoiceDetails } from './InvoiceDetails';
import { LineCard } from './LineCard';
import { LineSheet } from './LineSheet';
import { MissingList } from './MissingList';

/** A draft's editor, and the same screen read-only once it is issued. */
export function InvoiceScreen({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { title, total, reversal } = useInvoiceFacts(invoice);
  const { gaps, stops, issuing, exporting, issue, reverse, exportFile } = useInvoiceActions(invoice);
  const project = useRow('projects', invoice.project_id);
  const [edited, setEdited] = useState<number>();
  const [setting, setSetting] = useState<LineSetting>();
  const { id, lines, status } = invoice;
  const rows = useMemo(() => lines.map((line, index) => ({ id: String(index), line, index })), [lines]);

  const writes = useCanWrite('invoices');
  const editable = writes && status === 'draft';
  const reversible = writes && status !== 'draft' && !reversal && !invoice.reverses_id;
  const edit = (): void => router.push(`/invoices/edit/${id}`);

  const menu = editable ? (
    <DraftMenu invoice={invoice} onEdit={edit} onSetAll={setSetting} />
  ) : (
    <MenuButton
      title={title}
      actions={[reversible && { icon: 'undo', label: t('invoices.reverse'), danger: true, onPress: reverse }]}
    />
  );
  const footer = (
    <>
      <TotalLine label={t('common.total')} value={total} />
      <View style={layout.row}>
        {(editable || status !== 'draft') && (
          <PushButton
            label={t('invoices.export')}
            icon="ios-share"
            variant={editable ? 'tinted' : 'primary'}
            busy={exporting}
            onPress={exportFile}
            style={styles.action}
          />
        )}
        {editable && (
          <PushButton
            label={t('invoices.issue')}
            icon="lock-outline"
            busy={issuing}
            onPress={issue}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
  const header = (
    <View style={styles.header}>
      {gaps.length > 0 && (
        <MissingList invoice={invoice} gaps={gaps} onEditLine={setEdited} onSetAll={setSetting} />
      )}
      <InvoiceDetails invoice={invoice} onEdit={editable ? edit : undefined} />
    </View>
  );

  return (
    <Screen title={title} subtitle={project?.name} actions={menu} footer={footer}>
      <CardList
        // A new list starts at the top, where what is missing is listed.
        key={stops}
        items={rows}
        header={header}
        renderCard={({ line, index }) => (
          <LineCard line={line} index={index} onPress={editable ? () => setEdited(index) : undefined} />
        )}
        empty={{
          icon: 'playlist-add',
          title: t('common.noLines'),
          hint: editable ? t('invoices.noLinesHint') : undefined,
        }}
        namesAdd
        add={
          editable &&
          !invoice.certificate_id && { label: t('common.addLine'), onPress: () => setEdited(lines.length) }
        }
      />
      {editable && edited !== undefined && (
        <LineSheet invoice={invoice} index={edited} onClose={() => setEdited(undefined)} />
      )}
      {editable && setting && (
        <AllLinesSheet invoice={invoice} setting={setting} onClose={() => setSetting(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md }, action: { flexGrow: 1, flexShrink: 1 } });
