import type { SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const text = { type: 'string' };

const ERROR = {
  description: 'A refusal, in the language of Accept-Language',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: text,
    message: text,
    details: { type: 'array', items: { type: 'object', properties: { field: text, message: text } } },
  },
};
const DONE = { '2xx': { description: 'Done, with what the summary says', type: 'null' } };
const WRITE_HEADERS = {
  type: 'object',
  properties: { 'Idempotency-Key': { ...text, description: 'A retry with the same key changes nothing' } },
};
const UPLOAD = {
  type: 'object',
  required: ['file'],
  properties: { file: { ...text, format: 'binary' } },
  additionalProperties: text,
};

/** Adds to a route's own schema what the plugins do for it. */
export const describeRoute: SwaggerTransform = (document) => {
  const { schema, url } = jsonSchemaTransform(document);
  const { method, config } = document.route;
  const isPublic = (config as { public?: boolean } | undefined)?.public;
  return {
    url,
    schema: {
      ...(isPublic ? { security: [] } : method !== 'GET' && { headers: WRITE_HEADERS }),
      ...(schema?.consumes?.includes('multipart/form-data') && { body: UPLOAD }),
      ...schema,
      response: { ...(schema?.response ?? DONE), default: ERROR },
    },
  };
};
