import { type Language, LANGUAGES } from '@cbq/domain/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function languageOf(request: FastifyRequest): Language {
  return (new Negotiator(request).language([...LANGUAGES]) ?? 'en') as Language;
}
