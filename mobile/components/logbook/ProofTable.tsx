import type { ProofSheet } from '@cbq/domain/models/certificate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DataTable } from '../data/DataTable';
import { AppText } from '../ui/AppText';
import { LineResult, RESULT_WIDTH } from './LineResult';

/** A proof sheet for reading. */
export function ProofTable({ sheet }: { sheet: ProofSheet }): ReactNode {
  const { t } = useTranslation();
  return (
    <DataTable
      inline
      rows={sheet.lines}
      keyOf={(_, index) => String(index)}
      columns={[
        {
          title: t('certificates.measurement'),
          width: 160,
          grow: true,
          cell: ({ text, formula }) => (
            <>
              {!!text && (
                <AppText variant="small" tone="neutral">
                  {text}
                </AppText>
              )}
              {!!formula && <AppText style={styles.formula}>{formula}</AppText>}
            </>
          ),
        },
        {
          title: t('certificates.result'),
          width: RESULT_WIDTH,
          figure: true,
          cell: ({ formula }) => <LineResult formula={formula} />,
        },
      ]}
    />
  );
}

// A formula has no spaces to break at.
const styles = StyleSheet.create({ formula: { maxWidth: '100%' } });
