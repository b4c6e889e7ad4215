import { useNamedRows } from '../core/useNamedRows';
import type { Choices } from './useChoices';

export const useProjectChoices = (): Choices['choices'] =>
  useNamedRows('projects').map(({ id, name, code }) => ({ id, label: name, detail: code }));
