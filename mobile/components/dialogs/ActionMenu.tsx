import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { layout } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { MenuRow, type MenuRowProps } from '../data/MenuRow';
import { Sheet } from './Sheet';

/** False stands for an action that this user or row does not have. */
export type MenuAction = MenuRowProps | false;

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactNode {
  const [chosen, setChosen] = useState<MenuRowProps>();
  const perform = (action: MenuRowProps | undefined): void => {
    onClose();
    action?.onPress();
  };
  // iOS cannot open another sheet or picker until this one has gone.
  const choose = Platform.OS === 'ios' ? setChosen : perform;

  return (
    <Sheet title={title} visible={!chosen} onClose={onClose} onDismiss={chosen && (() => perform(chosen))}>
      <View style={layout.tightStack}>
        {actions.map(
          (action) => action && <MenuRow key={action.label} {...action} onPress={() => choose(action)} />,
        )}
      </View>
    </Sheet>
  );
}

/** The three dots of a title bar. */
export function MenuButton({ title, actions }: Omit<ActionMenuProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    actions.some(Boolean) && (
      <>
        <IconButton icon="more-vert" label={t('common.moreActions')} onPress={() => setOpen(true)} />
        {open && <ActionMenu title={title} actions={actions} onClose={() => setOpen(false)} />}
      </>
    )
  );
}
