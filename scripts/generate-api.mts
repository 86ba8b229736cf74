// Exports the server's OpenAPI document and generates the app's API types from it.
// With --check, writes nothing and fails if either committed file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import generateTypes, { astToString } from 'openapi-typescript';

const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const { values: options } = parseArgs({
  options: { check: { type: 'boolean' } },
});

const document = execFileSync(
  'server/.venv/bin/python',
  ['-c', 'from fixfolio.main import export_openapi; print(export_openapi())'],
  { encoding: 'utf8' },
);
const outputs = {
  'server/openapi.json': document,
  'app/generated/api.ts':
    TYPES_HEADER + astToString(await generateTypes(document)),
};

for (const [path, content] of Object.entries(outputs)) {
  if (!options.check) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
