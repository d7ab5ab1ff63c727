import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { headers } from '../../contract/protocol';
import { version } from '../../package.json';
import type { Admission, Api } from './api';
import { errorBody } from './errors';

const bearer = [{ bearer: [] }];
const security: Record<Admission, Record<string, string[]>[]> = {
  anyone: [],
  key: [{ key: [] }],
  device: [...bearer, { deviceToken: [] }],
  compliant: bearer,
  admin: bearer,
};

/** Must be registered before the routes that it is to describe. */
export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Satchel', version },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer' },
          key: { type: 'http', scheme: 'bearer', description: 'A key for this route alone' },
          deviceToken: { type: 'apiKey', in: 'header', name: headers.deviceToken },
        },
      },
    },
    transform(input) {
      const { admits = 'compliant' } = input.route.config ?? {};
      const answers = input.schema?.response ?? { 200: z.unknown().describe('Done') };
      const response = { ...answers, default: errorBody.describe('A refusal or a failure') };
      const schema = { ...input.schema, response, security: security[admits] };
      return jsonSchemaTransform({ ...input, schema });
    },
  });

  api.get(
    '/openapi.json',
    { config: { admits: 'anyone' }, schema: { summary: 'Get this document' } },
    async () => api.swagger(),
  );
}
