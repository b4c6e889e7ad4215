import type { Language } from '@cbq/domain/language';
import type { Row } from '@cbq/domain/models';
import { type FieldProblem, Refusal } from '@cbq/domain/refusal';
import type { ChangePage, Conflict } from '@cbq/domain/sync';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import {
  type Api,
  ApiFailure,
  asFailure,
  type Change,
  type DownloadedFile,
  type KeyedChange,
  noConnection,
  type Outcome,
} from './api';
import { callFor, conflictsIn, firstCalls, type Saved } from './editCalls';

interface Connection {
  serverUrl: string;
  token?: string;
  language: () => Language;
  /** The server no longer accepts the token. */
  onSignedOut?: () => void;
}

const QUICK_MS = 15_000;
/** For calls that may carry megabytes over a weak signal. */
const PATIENT_MS = 120_000;
const SLOWEST_BYTES_A_MS = 10;

interface ErrorBody {
  code?: string;
  message?: string;
  details?: FieldProblem[];
}

const keyHeader = (key?: string): Record<string, string> => (key ? { 'Idempotency-Key': key } : {});

/** People type an address with or without its scheme and last slash. An empty one is the page's own. */
function apiBase(serverUrl: string): string {
  const address = serverUrl.trim().replace(/\/+$/, '');
  return `${address === '' || address.includes('://') ? address : `https://${address}`}/api`;
}

/** The one HTTP client. */
export class HttpApi implements Api {
  constructor(private readonly connection: Connection) {}

  private async send<T>(request: AxiosRequestConfig): Promise<AxiosResponse<T>> {
    const { serverUrl, token, language } = this.connection;
    const headers = {
      'Accept-Language': language(),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...request.headers,
    };
    try {
      return await axios.request<T>({ baseURL: apiBase(serverUrl), timeout: QUICK_MS, ...request, headers });
    } catch (error) {
      throw this.failureOf(error);
    }
  }

  private failureOf(error: unknown): unknown {
    if (!isAxiosError<ErrorBody | ArrayBuffer>(error)) return error;
    const { status = 0, data, headers } = error.response ?? {};
    const isJson = data && String(headers?.['content-type']).includes('json');
    if (!isJson) return this.refusalOf(status, {});
    return this.refusalOf(
      status,
      data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data,
    );
  }

  private refusalOf(status: number, { code, message = '', details }: ErrorBody): ApiFailure {
    const language = this.connection.language();
    // An answer that is not ours comes from something in between, such as a proxy or a Wi-Fi portal.
    // Of those, only a proxy's size limit is final: taken for no signal, it would block the queue for ever.
    if (!code) return status === 413 ? asFailure(new Refusal('too_large'), language) : noConnection(language);
    if (code === 'signed_out') this.connection.onSignedOut?.();
    return new ApiFailure(status, code, message, details);
  }

  private async json<T>(request: AxiosRequestConfig): Promise<T> {
    const { status, data } = await this.send<T>(request);
    if (status !== 204 && typeof data !== 'object') throw noConnection(this.connection.language());
    return data;
  }

  private sendText<T>(method: string, url: string, data?: string, key?: string): Promise<T> {
    return this.json({
      method,
      url,
      data,
      // The text is JSON already, which axios would parse again to be sure.
      transformRequest: [],
      headers: { ...keyHeader(key), 'Content-Type': 'application/json' },
      timeout: QUICK_MS + Math.round((data?.length ?? 0) / SLOWEST_BYTES_A_MS),
    });
  }

  /** Gives up when nothing has arrived for a while, so that a dead link shows soon and a slow one still works. */
  async list(companyId: string, projectId: string | null, since: number): Promise<ChangePage> {
    const stalled = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const wait = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => stalled.abort(), QUICK_MS);
    };
    wait();
    return this.json<ChangePage>({
      url: `/companies/${companyId}/changes`,
      // Offers can outnumber all else in a project, so each tender fetches its own when opened.
      // Posted stock documents only ever grow in number, and are fetched a month at a time.
      params: { since, project_id: projectId, without: 'offers', posted: false },
      timeout: 0,
      signal: stalled.signal,
      onDownloadProgress: wait,
    }).finally(() => clearTimeout(timer));
  }

  async save(companyId: string, key: string, change: Change): Promise<Conflict[]> {
    const { method, path, body } = callFor(companyId, { key, change });
    return conflictsIn(await this.sendText(method, path, body, key));
  }

  async saveMany(companyId: string, edits: KeyedChange[]): Promise<Outcome[]> {
    const calls = firstCalls(companyId, edits);
    const [first] = edits;
    if (first && calls.length < 2) return [await this.save(companyId, first.key, first.change)];
    const { answers } = await this.sendText<{ answers: { status: number; body: Saved & ErrorBody }[] }>(
      'POST',
      '/replay',
      JSON.stringify({ calls }),
    );
    return answers.map(({ status, body }) =>
      status === 200 ? conflictsIn(body) : this.refusalOf(status, body),
    );
  }

  issue(invoiceId: string, key: string): Promise<Row<'invoices'>> {
    return this.call(`/invoices/${invoiceId}/issue`, {}, key);
  }

  post(stockDocId: string, key: string): Promise<Row<'stock-docs'>> {
    return this.call(`/stock-docs/${stockDocId}/post`, {}, key);
  }

  upload<T>(
    url: string,
    data: FormData,
    { key, onProgress }: { key?: string; onProgress?: (share: number) => void } = {},
  ): Promise<T> {
    return this.json({
      method: 'post',
      url,
      data,
      // The browser or the phone adds the boundary.
      headers: { ...keyHeader(key), 'Content-Type': 'multipart/form-data' },
      timeout: PATIENT_MS * 5,
      onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
    });
  }

  get<T>(url: string): Promise<T> {
    return this.json({ url });
  }

  call<T>(url: string, data: object = {}, key?: string): Promise<T> {
    return this.json({ method: 'post', url, data, headers: keyHeader(key) });
  }

  async download(url: string): Promise<DownloadedFile> {
    const { data, headers } = await this.send<ArrayBuffer>({
      url,
      responseType: 'arraybuffer',
      timeout: PATIENT_MS,
    });
    return { bytes: new Uint8Array(data), mime: String(headers['content-type']).split(';')[0] ?? '' };
  }
}
