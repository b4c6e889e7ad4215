import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditWords } from '@/hooks/sync/useEditWords';
import { useRefusedEdit } from '@/hooks/sync/useRefusedEdit';
import type { Edit } from '@/services/store/editQueue';
import { layout, palette } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { RecordCard } from '../data/RecordCard';
import { AppText } from '../ui/AppText';
import { FixSheet } from './FixSheet';
import { WhereAndWhen } from './WhereAndWhen';

/** Copy gives all of them. */
const STEPS_SHOWN = 5;

export function RefusedCard({ edit }: { edit: Edit }): ReactNode {
  const { t } = useTranslation();
  const { stepLines } = useEditWords();
  const { steps, fixable, putAtEnd, retry, copy, discard } = useRefusedEdit(edit);
  const [fixing, setFixing] = useState(false);

  return (
    <RecordCard title={edit.label} status={{ label: t('sync.notSaved'), tone: 'danger' }}>
      <WhereAndWhen projectId={edit.project_id} at={edit.at} />
      <AppText tone="danger">{edit.refusal?.message}</AppText>
      {steps.slice(0, STEPS_SHOWN).map((step, at) => (
        <View key={at}>
          {stepLines(edit, step).map((line, index) => (
            <AppText key={index} variant="small" bold={index === 0} numberOfLines={4}>
              {line}
            </AppText>
          ))}
        </View>
      ))}
      {steps.length > STEPS_SHOWN && (
        <AppText variant="small" tone="neutral">
          {t('sync.moreRows', { count: steps.length - STEPS_SHOWN })}
        </AppText>
      )}
      {putAtEnd && <PushButton label={t('sync.putAtEnd')} onPress={putAtEnd} />}
      {fixable && <PushButton label={t('sync.fix')} onPress={() => setFixing(true)} />}
      <View style={layout.row}>
        <PushButton label={t('common.retry')} variant="tinted" onPress={retry} style={layout.fill} />
        <IconButton icon="content-copy" label={t('sync.copy')} onPress={copy} />
        <IconButton
          icon="delete-outline"
          label={t('common.discard')}
          color={palette.dangerDark}
          onPress={discard}
        />
      </View>
      {fixing && fixable && <FixSheet edit={edit} step={fixable} onClose={() => setFixing(false)} />}
    </RecordCard>
  );
}
