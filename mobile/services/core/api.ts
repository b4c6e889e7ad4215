import type { Operation } from '@cbq/domain/boq/operations';
import type { Language } from '@cbq/domain/language';
import type { Row } from '@cbq/domain/models';
import { type FieldProblem, Refusal } from '@cbq/domain/refusal';
import type { ChangePage, Conflict, RowWrite } from '@cbq/domain/sync';

/** What one edit asks of the server. It happens whole or not at all. */
export type Change =
  { type: 'rows'; writes: RowWrite[] } | { type: 'boq'; boq_id: string; operations: Operation[] };

/** What the server made of an edit. */
export type Outcome = Conflict[] | ApiFailure;

export interface KeyedChange {
  /** The Idempotency-Key. */
  key: string;
  change: Change;
}

export interface DownloadedFile {
  bytes: Uint8Array;
  mime: string;
}

/** A downloaded file at an address that the device can show. */
export interface LocalFile {
  uri: string;
  release: () => void;
}

/** The backend as the app uses it. Every method fails with an `ApiFailure`. */
export interface Api {
  /** One page of the change feed, for the company or one project. */
  list(companyId: string, projectId: string | null, since: number): Promise<ChangePage>;
  save(companyId: string, key: string, change: Change): Promise<Conflict[]>;
  /** Saves the first of these edits, as many as it sees fit, in order. Each has its own outcome. */
  saveMany(companyId: string, edits: KeyedChange[]): Promise<Outcome[]>;
  issue(invoiceId: string, key: string): Promise<Row<'invoices'>>;
  post(stockDocId: string, key: string): Promise<Row<'stock-docs'>>;
  upload<T>(
    path: string,
    form: FormData,
    options?: { key?: string; onProgress?: (share: number) => void },
  ): Promise<T>;
  get<T>(path: string): Promise<T>;
  /** A POST that only the server can answer. */
  call<T>(path: string, body?: object, key?: string): Promise<T>;
  download(path: string): Promise<DownloadedFile>;
}

/** The server's refusal, already in the user's language. Status 0 means that no answer came. */
export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: FieldProblem[] = [],
  ) {
    super(message);
  }

  get unreachable(): boolean {
    return this.status === 0;
  }

  /** The request was not to blame, so the same one may succeed later. */
  get passing(): boolean {
    return this.unreachable || this.status >= 500;
  }
}

/** A rule that refused on the device, in the form that the server would have answered with. */
export function asFailure(error: unknown, language: Language): ApiFailure {
  if (error instanceof ApiFailure) return error;
  if (error instanceof Refusal)
    return new ApiFailure(error.status, error.code, error.text(language), error.details?.(language));
  throw error;
}

export const noConnection = (language: Language): ApiFailure =>
  new ApiFailure(0, 'connection_required', new Refusal('connection_required').text(language));
