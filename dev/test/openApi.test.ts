import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createOpenApiDocument, OPEN_API_FILE } from '../openApi/document';

test('docs/openapi.json equals the output of `npm run openapi`', async () => {
  expect(JSON.parse(await readFile(OPEN_API_FILE, 'utf8'))).toEqual(createOpenApiDocument());
});

test('every path parameter is declared', () => {
  for (const [path, operations] of Object.entries(createOpenApiDocument().paths)) {
    const expectedNames = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name).sort();
    for (const { parameters } of Object.values(operations)) {
      const pathParameters = parameters.filter((parameter) => parameter.in === 'path');
      expect(pathParameters.map(({ name }) => name).sort(), path).toEqual(expectedNames);
    }
  }
});
