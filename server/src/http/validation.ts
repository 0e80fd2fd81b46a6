import { parseInput, Refusal } from '@turnout/core/refusal';
import type { z } from 'zod';

import type { Api } from './api';

export function validateWithZod(api: Api) {
  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => input => {
    try {
      return { value: parseInput(schema, input ?? {}) };
    } catch (error) {
      // A path with a malformed id names nothing.
      return { error: httpPart === 'params' ? new Refusal('not_found') : (error as Error) };
    }
  });
  // Parsing a reply drops every field that its schema does not list.
  api.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      reply =>
        JSON.stringify(schema.parse(reply)),
  );

  // Many clients announce JSON on a request that has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}
