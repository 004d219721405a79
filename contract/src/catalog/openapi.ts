import {groupBy, mapValues} from 'es-toolkit';
import * as z from 'zod';
import {errorResponseSchema} from '../api/errors';
import {PERMISSIONS} from '../api/permissions';
import {API_PREFIX, type Route} from '../api/route';
import {routeCatalog} from './routes';

const BINARY_SCHEMA = {type: 'string', format: 'binary'};
const IDEMPOTENCY_PARAMETER = {
  name: 'Idempotency-Key',
  in: 'header',
  schema: {type: 'string', maxLength: 200},
};

function convertSchema(schema: z.ZodType, io: 'input' | 'output') {
  return {...z.toJSONSchema(schema, {io, unrepresentable: 'any'}), $schema: undefined};
}

function describeParameters(schema: z.ZodObject | undefined, location: 'path' | 'query') {
  if (!schema) {
    return [];
  }
  const {properties = {}, required = []} = convertSchema(schema, 'input');
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestBody({upload, body}: Route) {
  if (upload) {
    const schema = {type: 'object', required: ['file'], properties: {file: BINARY_SCHEMA}};
    return {required: true, content: {'multipart/form-data': {schema}}};
  }
  return (
    body && {required: true, content: {'application/json': {schema: convertSchema(body, 'input')}}}
  );
}

function describeSuccess({response, creates}: Route) {
  if (!response) {
    return {204: {description: 'Success'}};
  }
  const content =
    response === 'binary'
      ? {'*/*': {schema: BINARY_SCHEMA}}
      : {'application/json': {schema: convertSchema(response, 'output')}};
  return {[creates ? 201 : 200]: {description: 'Success', content}};
}

function describeOperation({area, name, route}: (typeof routeCatalog)[number]) {
  return {
    operationId: name,
    tags: [area],
    summary: route.summary,
    description: `Roles: ${PERMISSIONS[route.permission].join(', ')}.`,
    security: route.permission === 'public' ? [] : [{bearerToken: []}],
    parameters: [
      ...describeParameters(route.params, 'path'),
      ...describeParameters(route.query, 'query'),
      ...(route.creates ? [IDEMPOTENCY_PARAMETER] : []),
    ],
    requestBody: describeRequestBody(route),
    responses: {...describeSuccess(route), default: {$ref: '#/components/responses/Error'}},
  };
}

export function buildOpenApiDocument() {
  const entriesByPath = groupBy(
    routeCatalog,
    ({route}) => API_PREFIX + route.path.replace(/:(\w+)/g, '{$1}'),
  );
  return {
    openapi: '3.1.0',
    info: {title: 'Seamlane API', version: '1'},
    paths: mapValues(entriesByPath, entries =>
      Object.fromEntries(
        entries.map(entry => [entry.route.method.toLowerCase(), describeOperation(entry)]),
      ),
    ),
    components: {
      securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
      responses: {
        Error: {
          description: 'A refusal or failure',
          content: {'application/json': {schema: convertSchema(errorResponseSchema, 'output')}},
        },
      },
    },
  };
}
