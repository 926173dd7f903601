// Writes server/openapi.json from the server's routes, then src/api/schema.d.ts
// from that schema. With --check, writes nothing and fails if either is stale.
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import openapiTS, {astToString, COMMENT_HEADER} from 'openapi-typescript';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});

const openApiJson = execFileSync(
  'poetry',
  ['run', 'python', '-m', 'tooling.print_openapi'],
  {cwd: path.join(ROOT_DIRECTORY, 'server'), encoding: 'utf8'},
);
const typeDeclarations = astToString(await openapiTS(JSON.parse(openApiJson)));

const contentByPath = {
  'server/openapi.json': openApiJson,
  'src/api/schema.d.ts': COMMENT_HEADER + typeDeclarations,
};

for (const [relativePath, content] of Object.entries(contentByPath)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!options.check) {
    writeFileSync(filePath, content);
  } else if (
    !existsSync(filePath) ||
    readFileSync(filePath, 'utf8') !== content
  ) {
    console.error(`${relativePath} is stale: run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
