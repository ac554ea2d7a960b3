import {
  type Endpoint,
  endpoints,
  errors,
  hasJsonBody,
  idempotencyHeaders,
  moneyHeaders,
  pathFields,
  shape,
} from '@pesantren/contract';

interface ObjectSchema {
  properties?: Record<string, unknown>;
  required?: string[];
}

const json = (schema: unknown) => ({ 'application/json': { schema } });
const binary = { 'application/octet-stream': {} };

function headersOf({ money, idempotent }: Endpoint) {
  const names = money ? Object.values(moneyHeaders) : idempotent ? [idempotencyHeaders.key] : [];
  return names.map((name) => ({ name, in: 'header', required: Boolean(money), schema: { type: 'string' } }));
}

function operationOf(name: string, endpoint: Endpoint) {
  const { properties = {}, required = [] } = shape.toJsonSchema(endpoint.input) as ObjectSchema;
  const inPath = pathFields(endpoint);
  const inBody = (field: string) => hasJsonBody(endpoint) && !inPath.includes(field);
  const fields = Object.entries(properties);
  const body = {
    type: 'object',
    properties: Object.fromEntries(fields.filter(([field]) => inBody(field))),
    required: required.filter(inBody),
  };
  return {
    operationId: name,
    summary: endpoint.summary,
    'x-access': endpoint.access,
    'x-feature': endpoint.feature,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    parameters: fields
      .filter(([field]) => !inBody(field))
      .map(([field, schema]) => ({
        name: field,
        in: inPath.includes(field) ? 'path' : 'query',
        required: required.includes(field),
        schema,
      }))
      .concat(headersOf(endpoint)),
    requestBody: endpoint.upload
      ? { content: binary }
      : hasJsonBody(endpoint)
        ? { content: json(body) }
        : undefined,
    responses: {
      200: {
        description: 'Success',
        content: endpoint.output === 'file' ? binary : json(shape.toJsonSchema(endpoint.output)),
      },
      default: { description: 'Refusal', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = operationOf(
      name,
      endpoint,
    );
  }
  const errorFields = { code: { enum: Object.keys(errors) }, message: { type: 'string' } };
  return {
    openapi: '3.1.0',
    info: { title: 'Pesantren', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: { type: 'object', properties: errorFields, required: Object.keys(errorFields) } },
    },
  };
}
