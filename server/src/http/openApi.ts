import swagger from '@fastify/swagger';
import { refusalBody } from '@turnout/core/refusal';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Api } from './api';
import { PUBLIC } from './authentication';

/** Describes every route that is added after it. */
export async function serveOpenApi(api: Api, publicUrl: string) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Turnout', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform(described) {
      const security = described.route.config?.access === 'public' ? [] : [{ accessToken: [] }];
      const response = { ...(described.schema?.response as object), default: refusalBody };
      return jsonSchemaTransform({
        ...described,
        schema: { ...described.schema, security, response },
      });
    },
  });
  api.get('/openapi.json', { config: PUBLIC }, () => api.swagger());
}
