// Checks the Hermes export in the directory that the first argument names.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 5_500_000;
// Source map paths are relative to the repository's root.
const FORBIDDEN_SOURCE =
  /^\/dev\/|\/node_modules\/(@tenlo\/dev|react-native-web|react-dom|expo-dev-[a-z]+)\//;
const ENTRY_POINT_SOURCE = '/app/index.js';

const exportDirectory = process.argv[2];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

function findProblems(byteCount, sources) {
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes(ENTRY_POINT_SOURCE)) problems.push(`does not list ${ENTRY_POINT_SOURCE}`);
  if (byteCount >= MAX_BUNDLE_BYTES) problems.push(`must be under ${MAX_BUNDLE_BYTES} bytes`);
  return problems;
}

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const byteCount = statSync(path.join(exportDirectory, bundle)).size;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode, ${fontCount} fonts`);

  for (const problem of findProblems(byteCount, readJson(`${bundle}.map`).sources)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
