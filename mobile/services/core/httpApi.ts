import type { Language } from '@cbq/domain/language';
import type { Row } from '@cbq/domain/models';
import type { FieldProblem } from '@cbq/domain/refusal';
import type { ChangePage, Conflict, RowWrite } from '@cbq/domain/sync';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import { type Api, ApiFailure, type Change, type DownloadedFile, noConnection } from './api';

export interface Connection {
  serverUrl: string;
  token?: string;
  language: () => Language;
  /** The server no longer accepts the token. */
  onSignedOut?: () => void;
}

const QUICK_MS = 15_000;
/** For calls that may carry megabytes over a weak signal. */
const PATIENT_MS = 120_000;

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
    // An answer that is not our JSON comes from something in between, such as a proxy or a Wi-Fi portal.
    if (!data || !String(headers?.['content-type']).includes('json'))
      return noConnection(this.connection.language());
    const body: ErrorBody = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    if (body.code === 'signed_out') this.connection.onSignedOut?.();
    return new ApiFailure(status, body.code ?? '', body.message ?? '', body.details);
  }

  private async json<T>(request: AxiosRequestConfig): Promise<T> {
    const { status, data } = await this.send<T>(request);
    if (status !== 204 && typeof data !== 'object') throw noConnection(this.connection.language());
    return data;
  }

  private async saveOne(companyId: string, key: string, write: RowWrite): Promise<Conflict[]> {
    const data =
      write.method === 'delete'
        ? undefined
        : { ...write.values, base_rev: write.method === 'patch' ? write.base_rev : undefined };
    const url = `/companies/${companyId}/${write.resource}/${write.id}`;
    const { conflict } = await this.json<{ conflict?: Conflict }>({
      method: write.method,
      url,
      data,
      headers: keyHeader(key),
    });
    return conflict ? [conflict] : [];
  }

  list(companyId: string, projectId: string | null, since: number): Promise<ChangePage> {
    return this.json({
      url: `/companies/${companyId}/changes`,
      // Offers can outnumber all else in a project, so each tender fetches its own when opened.
      params: { since, project_id: projectId, without: 'offers' },
      timeout: PATIENT_MS,
    });
  }

  async save(companyId: string, key: string, change: Change): Promise<Conflict[]> {
    if (change.type === 'rows' && change.writes[0] && change.writes.length === 1)
      return this.saveOne(companyId, key, change.writes[0]);
    const request =
      change.type === 'rows'
        ? { url: `/companies/${companyId}/writes`, data: { writes: change.writes } }
        : { url: `/boqs/${change.boq_id}/operations`, data: { operations: change.operations } };
    const answer = await this.json<{ conflicts: Conflict[] }>({
      ...request,
      method: 'post',
      headers: keyHeader(key),
      timeout: PATIENT_MS,
    });
    return answer.conflicts;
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
      // Without this, axios labels the body as a URL-encoded form on Android. Browsers add the boundary themselves.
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
