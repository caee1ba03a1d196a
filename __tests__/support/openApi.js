import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../server/openapi.json';

export const {schemas} = openApi.components;

// The document allows undeclared fields. Here they are errors, which exposes a leaked or misspelt one.
const closedSchemas = Object.entries(schemas).map(([name, schema]) => [
  name,
  schema.properties ? {...schema, additionalProperties: false} : schema,
]);

const ajv = addFormats(new Ajv({strict: false, validateSchema: false}));
ajv.addSchema({components: {schemas: Object.fromEntries(closedSchemas)}}, 'openapi');

const getOperation = route => {
  const [method, path] = route.split(' ');
  const operation = openApi.paths[path]?.[method.toLowerCase()];
  if (!operation) {
    throw new Error(`'${route}' has no handler or stub, or is not a route of openapi.json`);
  }
  return operation;
};

const listSchemaErrors = (route, definition, value) => {
  const schema = definition?.content?.['application/json']?.schema;
  if (!schema || ajv.validate(`openapi${schema.$ref}`, value)) {
    return [];
  }
  return ajv.errors.map(
    ({instancePath, message, params}) =>
      `${route}: body${instancePath} ${message} ${JSON.stringify(params)}`,
  );
};

export const listRequestErrors = ({route, body}) =>
  listSchemaErrors(route, getOperation(route).requestBody, body);

export const listResponseErrors = (route, {status, data}) => {
  const definition = getOperation(route).responses[status < 400 ? status : 'default'];
  return definition ? listSchemaErrors(route, definition, data) : [`${route}: status ${status}`];
};
