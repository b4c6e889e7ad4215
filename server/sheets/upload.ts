import { LIMITS } from '@cbq/domain/limits';
import type { FastifyRequest } from 'fastify';

import { readMultipart, type Upload } from '../plugins/multipart';

export type { Upload };

export const readUpload = (request: FastifyRequest): Promise<Upload> =>
  readMultipart(request, LIMITS.spreadsheetBytes, 'spreadsheet_too_large');
