import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { replyWithError } from './errorReplies.js';
import { notFound } from './errors.js';
import { checkJsonLimits } from './jsonLimits.js';
import { check } from './validation.js';

/** Reads requests and writes replies through each route's zod schemas, and documents them. */
export async function setUpJson(app) {
  app.setValidatorCompiler(
    ({ schema }) =>
      (input) =>
        check(schema, input ?? {}),
  );
  // Parsing drops every column that the schema does not name.
  app.setSerializerCompiler(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });

  // Many clients label even an empty body as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) => {
    const refusal = checkJsonLimits(body);
    if (refusal || body === '') done(refusal);
    else parseJson(request, body, done);
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kidney disease management API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: route.route.config?.public ? { ...schema, security: [] } : schema };
    },
  });
}
