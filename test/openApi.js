import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** Returns the `example` of a schema in the server's OpenAPI file. */
export function getOpenApiExample(schemaName) {
  const document = parse(readFileSync(require.resolve('../server/openapi.yaml'), 'utf8'));
  return document.components.schemas[schemaName].example;
}
