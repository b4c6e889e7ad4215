import { createContext, use } from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** The answer destroys something. */
  danger?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Asks a yes-or-no question. */
export const useConfirm = (): Confirm => use(ConfirmContext);
