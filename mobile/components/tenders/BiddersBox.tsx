import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirm } from '@/context/ConfirmContext';
import { useTable } from '@/hooks/core/useStore';
import { usePartnerChoices } from '@/hooks/projects/useChoices';
import { layout } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { PushButton } from '../buttons/PushButton';
import { ChoiceSheet } from '../dialogs/ChoiceSheet';
import type { InputProps } from '../form/FieldFrame';
import { Group } from '../layout/Group';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface BiddersBoxProps extends InputProps<string[]> {
  /** Partners who may have prices already, so removing one asks first. */
  saved: readonly string[];
}

export function BiddersBox({ label, value, onChange, saved }: BiddersBoxProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const partners = useTable('partners');
  const { choices, onCreate } = usePartnerChoices('subcontractor');
  const [adding, setAdding] = useState(false);

  const remove = async (id: string, name: string): Promise<void> => {
    const question = {
      title: t('tenders.removeTitle', { name }),
      message: t('tenders.removeMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (!saved.includes(id) || (await confirm(question))) onChange(value.filter((other) => other !== id));
  };

  return (
    <Group title={label}>
      {value.map((id) => {
        const name = partners.get(id)?.name ?? '';
        return (
          <View key={id} style={layout.row}>
            <Icon name="business" size={20} />
            <AppText style={layout.fill}>{name}</AppText>
            <IconButton
              icon="close"
              label={t('tenders.removeBidder', { name })}
              onPress={() => remove(id, name)}
            />
          </View>
        );
      })}
      <PushButton
        label={t('tenders.addBidder')}
        icon="add"
        variant="tinted"
        onPress={() => setAdding(true)}
      />
      {adding && (
        <ChoiceSheet
          title={t('tenders.addBidder')}
          choices={choices}
          onCreate={onCreate}
          onChoose={(id) => id && !value.includes(id) && onChange([...value, id])}
          onClose={() => setAdding(false)}
        />
      )}
    </Group>
  );
}
