import { DECIMAL_PATTERN } from '@cbq/domain/decimal';
import { RESOURCE_NAMES } from '@cbq/domain/locales/resources';
import { type AnyRow, entityOf, linksFrom, type Resource } from '@cbq/domain/models';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/context/WorkspaceContext';
import { fieldKind } from '@/services/store/fieldKinds';
import type { ConflictNote } from '@/services/store/conflicts';
import type { Edit } from '@/services/store/editQueue';
import type { Step } from '@/services/store/steps';

import { useFormat } from '../core/useFormat';

interface EditWords {
  fieldName: (resource: Resource, field: string) => string;
  /** A heading for what the edit did to the row, then a line for each value. */
  stepLines: (edit: Edit, step: Step) => string[];
  /** A line for each value that the user's edit replaced. */
  conflictLines: (note: ConflictNote) => string[];
}

const EMPTY = '—';
const camelCase = (name: string): string =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Puts any resource's edit into the user's words and figures. */
export function useEditWords(): EditWords {
  const { t, i18n } = useTranslation();
  const { store } = useWorkspace();
  const format = useFormat();
  const firstText = (keys: string[]): string | undefined =>
    keys
      .map((key) => i18n.getResource(format.language, 'translation', key) as string | undefined)
      .find(Boolean);
  const linkOf = (resource: Resource, field: string): Resource | undefined =>
    linksFrom(resource).find((link) => link.field === field)?.to;

  const fieldName: EditWords['fieldName'] = (resource, field) => {
    const target = linkOf(resource, field);
    const known = firstText([`sync.field_${field}`, `common.${camelCase(field)}`]);
    return (
      known ?? capitalised(target ? RESOURCE_NAMES[target][format.language] : field.replaceAll('_', ' '))
    );
  };

  /** Empty for a value that would tell the user nothing, such as the id of a row that is not on the device. */
  const show = (resource: Resource, field: string, value: unknown): string => {
    if (value === null || value === undefined) return '';
    if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no');
    if (Array.isArray(value))
      return value
        .map((item) => show(resource, field, item))
        .filter(Boolean)
        .join('; ');
    if (typeof value === 'object')
      return Object.entries(value)
        .map(([name, part]) => show(resource, name, part))
        .filter(Boolean)
        .join(' · ');
    const text = String(value);
    switch (fieldKind(field)) {
      case 'link': {
        const target = linkOf(resource, field);
        const row = target && store.tables[target]?.get(text);
        return row ? entityOf(target).label(row) : '';
      }
      case 'choice':
        return firstText([`sync.value_${text}`, `common.role_${text}`]) ?? text;
      case 'decimal':
        if (!DECIMAL_PATTERN.test(text)) return text;
        return /price|rate/.test(field) ? format.money(text) : format.quantity(text);
      case 'day':
        return format.day(text);
      case 'text':
        return text;
    }
  };

  const stepLines: EditWords['stepLines'] = (edit, { action, resource, id, values }) => {
    const isNew = action === 'create' || action === 'restore';
    const name = isNew
      ? entityOf(resource).label({ ...entityOf(resource).ownedDefaults(), ...values } as AnyRow)
      : edit.names[id];
    const lines = Object.entries(values).flatMap(([field, value]) => {
      const text = show(resource, field, value);
      const idle =
        !text || value === false || text === name || ['kind', 'project_id', 'parent_id'].includes(field);
      return isNew && idle ? [] : `${fieldName(resource, field)}: ${text || EMPTY}`;
    });
    return [t(`sync.step_${action}`, { name: name || EMPTY }), ...lines];
  };

  const conflictLines: EditWords['conflictLines'] = ({ resource, overwritten, written }) =>
    Object.keys(overwritten).map((field) =>
      t('sync.replaced', {
        field: fieldName(resource, field),
        theirs: show(resource, field, overwritten[field]) || EMPTY,
        yours: show(resource, field, written[field]) || EMPTY,
      }),
    );

  return { fieldName, stepLines, conflictLines };
}
