import { LIMITS } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';
import { invalidInput } from '@cbq/domain/validation';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';

declare module 'fastify' {
  interface FastifyRequest {
    /** The JSON body as it was sent. */
    bodyText: string;
  }
}

/** A checked body without the defaults that checking filled in. */
export const bodyAsSent = ({ bodyText }: FastifyRequest): Record<string, unknown> =>
  JSON.parse(bodyText.trim() || 'null') ?? {};

/** Requests are checked by their zod schemas. Response schemas only document, as rows are checked on the way in. */
export function handleJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('bodyText', '');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    request.bodyText = text;
    // Many clients name a type on a call that has no body: this one, or as axios does, a form's.
    if (text === '') done(null, undefined);
    else void parse(request, text, done);
  });
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) => {
    done(bytes.length > 0 ? new Refusal('wrong_content_type') : null, undefined);
  });

  app.addHook('onRoute', (route) => {
    if (!route.config?.public) route.bodyLimit ??= LIMITS.editBytes;
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input ?? {});
    return result.success ? { value: result.data } : { error: invalidInput(result.error) };
  });
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
}
