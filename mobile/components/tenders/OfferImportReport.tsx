import type { OfferImportResult } from '@cbq/domain/tenders/offer-import';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { SummaryStrip } from '../data/SummaryStrip';
import { TotalLine } from '../data/TotalLine';
import { Sheet } from '../dialogs/Sheet';
import { AppText } from '../ui/AppText';

export function OfferImportReport({
  result,
  onClose,
}: {
  result: OfferImportResult;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { imported, missing, unmatched, flagged, total } = result;
  const listed = [...unmatched, ...flagged];
  const summary = (
    <SummaryStrip
      figures={[
        { label: t('tenders.pricesTaken'), value: format.decimal(imported) },
        { label: t('tenders.withoutPrice'), value: format.decimal(missing) },
      ]}
    />
  );
  const headings = {
    0: `${t('tenders.unmatched')} (${unmatched.length})`,
    [unmatched.length]: `${t('tenders.flagged')} (${flagged.length})`,
  };
  const footer = (
    <>
      <TotalLine label={t('common.total')} value={format.euro(total)} />
      <PushButton label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet tall={listed.length > 0} title={t('tenders.imported')} onClose={onClose} footer={footer}>
      {listed.length === 0 ? (
        summary
      ) : (
        <FlashList
          data={listed}
          contentContainerStyle={layout.padded}
          ListHeaderComponent={summary}
          renderItem={({ item: { sheet, row, text, reason }, index }) => (
            <View style={styles.row}>
              {index in headings && (
                <AppText role="heading" variant="title" style={styles.heading}>
                  {headings[index]}
                </AppText>
              )}
              <AppText variant="caption" tone="neutral">
                {t('tenders.place', { sheet, row })}
              </AppText>
              <AppText variant="small" bold>
                {text}
              </AppText>
              <AppText variant="small" tone="warning">
                {reason}
              </AppText>
            </View>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: palette.border },
  heading: { paddingVertical: space.sm },
});
