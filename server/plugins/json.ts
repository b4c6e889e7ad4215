import { LIMITS } from '@cbq/domain/limits';
import { invalidInput } from '@cbq/domain/validation';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

declare module 'fastify' {
  interface FastifyRequest {
    /** The JSON body as it was sent. */
    bodyText: string;
  }
}

/** Requests are checked by their zod schemas. Response schemas only document, as rows are checked on the way in. */
export function handleJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('bodyText', '');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    request.bodyText = text;
    // Many clients name the type on a call that has no body.
    if (text === '') done(null, undefined);
    else void parse(request, text, done);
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
