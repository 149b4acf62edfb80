// Writes src/schema.gen.ts and src/input-limits.gen.ts from the server's OpenAPI document.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { parse } from 'yaml';

const DOCUMENT_PATH = path.resolve('../../services/server/api/openapi.yaml');
const HEADER =
  '// Generated from services/server/api/openapi.yaml by `npm run generate`. Do not edit.\n';
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
  'default',
];

interface Schema {
  properties?: Record<string, Schema>;
  items?: Schema;
  [keyword: string]: unknown;
}

/** Returns the limits of `schema`, nested by property name, or undefined if it has none. */
function collectLimits(schema: Schema): object | undefined {
  const children = { ...schema.properties, ...(schema.items && { items: schema.items }) };
  const entries = [
    ...LIMIT_KEYWORDS.map((keyword) => [keyword, schema[keyword]] as const),
    ...Object.entries(children).map(([name, child]) => [name, collectLimits(child)] as const),
  ].filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

async function generateSources() {
  const document = parse(await readFile(DOCUMENT_PATH, 'utf8')) as OpenAPI3;

  const inputSchemas = Object.entries(document.components?.schemas ?? {}).filter(([name]) =>
    name.endsWith('Input'),
  );
  const limits = collectLimits({ properties: Object.fromEntries(inputSchemas) } as Schema);
  await writeFile(
    'src/input-limits.gen.ts',
    `${HEADER}export const inputLimits = ${JSON.stringify(limits, null, 2)} as const;\n`,
  );

  const ast = await openapiTS(document, {
    defaultNonNullable: false,
    enumValues: true,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  await writeFile('src/schema.gen.ts', HEADER + astToString(ast));
}

void generateSources();
