import { toCents } from '@cbq/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import type { ImportWizardState } from '@/hooks/sheets/useImportWizard';
import { layout } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { TargetBar } from '../picker/TargetBar';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { DecimalQuestion } from './DecimalQuestion';
import { PreviewFailure } from './PreviewFailure';
import { UploadProgress } from '../ui/UploadProgress';

function ImportBar({ wizard: { preview, run, into, withPrices } }: { wizard: ImportWizardState }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { read } = preview;
  const count = read.reduce((sum, { items }) => sum + items, 0);
  const rejected = read.reduce((sum, sheet) => sum + sheet.rejected, 0);
  const total = read.reduce((sum, sheet) => sum + toCents(sheet.total), 0n);
  return (
    <View style={layout.row}>
      <View testID="import-summary" style={layout.fill}>
        <AppText bold>
          {t('sheets.items', { count })}
          {into === 'boq' && withPrices && ` · ${format.euro(total)}`}
        </AppText>
        {rejected > 0 && (
          <AppText variant="small" tone="danger">
            {t('sheets.rejectedRows', { count: rejected })}
          </AppText>
        )}
      </View>
      <PushButton
        variant="add"
        icon="download"
        label={t('sheets.import')}
        disabled={count + rejected === 0}
        onPress={run.start}
      />
    </View>
  );
}

/** Import is offered only for a reading that the user has seen and that leaves no question open. */
export function ReviewFooter({
  wizard,
  boqId,
}: {
  wizard: ImportWizardState;
  boqId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { preview, run, target, setTarget } = wizard;
  if (run.progress !== undefined)
    return <UploadProgress share={run.progress} working={t('sheets.importing')} />;
  if (preview.failure) return <PreviewFailure preview={preview} />;
  const isReading = preview.progress !== undefined;
  if (!isReading && preview.read.some(({ doubt }) => doubt)) return <DecimalQuestion preview={preview} />;
  return (
    <>
      {run.failure && <Banner tone="danger" message={run.failure.message} />}
      {run.undoing && <Banner tone="success" message={t('sheets.undone')} />}
      {!!boqId && (
        <View style={layout.row}>
          <TargetBar existingOnly boqId={boqId} target={target} onChange={setTarget} />
        </View>
      )}
      {isReading ? (
        <UploadProgress share={preview.progress ?? 0} working={t('sheets.reading')} />
      ) : (
        <ImportBar wizard={wizard} />
      )}
    </>
  );
}
