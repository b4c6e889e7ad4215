import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirm } from '@/context/ConfirmContext';
import { discardQuestion } from '@/hooks/core/useLeaveGuard';
import { useImportWizard } from '@/hooks/sheets/useImportWizard';
import { layout } from '@/styles/theme';

import { CoverScreen } from '../layout/CoverScreen';
import { Screen, type ScreenProps } from '../layout/Screen';
import type { BringRowsProps } from './BringRows';
import { ResultFooter } from './ResultFooter';
import { ResultStep } from './ResultStep';
import { ReviewFooter } from './ReviewFooter';
import { ReviewStep } from './ReviewStep';
import { FileStep, PasteStep, SourceFooter } from './SourceSteps';

interface ImportWizardProps extends Partial<BringRowsProps> {
  pasting?: boolean;
  onClose: () => void;
}

/** Source, review and result: over the bill that `boqId` names, or else as the library's own screen. */
export function ImportWizard({
  boqId,
  target,
  pasting = false,
  onClose,
  onInserted,
}: ImportWizardProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const wizard = useImportWizard(boqId, target);
  const { source, preview, run } = wizard;
  const { result } = run;
  const busy = run.progress !== undefined;

  const finish = (): void => {
    if (result && 'top_ids' in result) onInserted?.(result.top_ids);
    onClose();
  };
  const abandon = async (): Promise<void> => {
    if (!source.text.trim() || (await confirm(discardQuestion(t)))) onClose();
  };
  const step = (): Omit<ScreenProps, 'title'> => {
    if (result)
      return {
        onBack: finish,
        children: <ResultStep result={result} namesSheets={preview.sheets.length > 1} />,
        footer: <ResultFooter run={run} onDone={finish} />,
      };
    if (preview.sheets.length > 0)
      return {
        onBack: () => preview.start(undefined),
        children: <ReviewStep wizard={wizard} pasting={pasting} />,
        footer: <ReviewFooter wizard={wizard} boqId={boqId} />,
      };
    return {
      onBack: abandon,
      scroll: true,
      children: pasting ? <PasteStep source={source} /> : <FileStep into={wizard.into} />,
      footer: <SourceFooter wizard={wizard} pasting={pasting} />,
    };
  };

  const Frame = boqId ? CoverScreen : Screen;
  const { children, onBack, ...screen } = step();
  return (
    <Frame
      {...screen}
      title={t(!boqId ? 'sheets.libraryTitle' : pasting ? 'sheets.pasteTitle' : 'sheets.importTitle')}
      subtitle={pasting ? undefined : preview.request?.file.name}
      // An import cannot be called back once it is on its way, so its result must be seen.
      onBack={busy ? null : onBack}
    >
      <View style={[layout.fill, busy && { pointerEvents: 'none' }]}>{children}</View>
    </Frame>
  );
}
