import { lastPlace } from '@cbq/domain/boq/editing';
import type { Place } from '@cbq/domain/boq/operations';
import type { BoqNode } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../dialogs/ActionMenu';
import type { RowSource } from '../sheets/BringRows';
import type { IconName } from '../ui/Icon';
import type { EditorParts } from './dialog-props';

export function AddMenu({ rows, show, target }: EditorParts & { target?: Place }): ReactNode {
  const { t } = useTranslation();
  const add = (kind: BoqNode['kind'], icon: IconName, place: Place): MenuAction => ({
    label: t(`boq.new_${kind}`),
    icon,
    onPress: () => show({ type: 'form', subject: { kind, place } }),
  });
  const bring = (source: RowSource, icon: IconName): MenuAction => ({
    label: t(`boq.bring_${source}`),
    icon,
    onPress: () => show({ type: 'bring', source, target }),
  });
  return (
    <ActionMenu
      title={t('common.add')}
      actions={[
        add('item', 'add', target ?? lastPlace(rows)),
        add('section', 'create-new-folder', target ?? { parent_id: null }),
        bring('file', 'upload-file'),
        bring('paste', 'content-paste'),
        bring('copy', 'file-copy'),
      ]}
      onClose={() => show(undefined)}
    />
  );
}
