import { resultOf } from '@cbq/domain/certificates/proof-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';

import { AppText } from '../ui/AppText';

export const RESULT_WIDTH = 92;

/** The complaint takes the result's place, so that the lines stay still while a formula is half typed. */
export function LineResult({ formula }: { formula: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const result = resultOf({ formula });
  return result === null ? (
    <AppText figure bold role="alert" variant="small" tone="danger" style={styles.result}>
      {t('certificates.invalidFormula')}
    </AppText>
  ) : (
    <AppText figure bold testID="line-result" style={styles.result}>
      {formula.trim() && format.quantity(result)}
    </AppText>
  );
}

const styles = StyleSheet.create({ result: { width: RESULT_WIDTH } });
