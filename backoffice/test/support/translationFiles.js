import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../src');

/** The texts of `locale` by their full key, plural suffix included. */
export function readTranslations(locale) {
  const directory = path.join(SOURCE_DIRECTORY, 'localization', locale);
  const entries = readdirSync(directory).flatMap((fileName) =>
    flattenTexts(
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName))),
    ),
  );
  return Object.fromEntries(entries);
}

/** The keys of `locale` as the source writes them, without plural suffixes. */
export function readTranslationKeys(locale) {
  const keys = Object.keys(readTranslations(locale)).map((key) =>
    key.replace(/_(zero|one|many|other)$/, ''),
  );
  return [...new Set(keys)].sort();
}

/** One pattern per string literal in the source that is a key. A `${…}` matches any text. */
export function readKeyPatterns() {
  const sections = new Set(readTranslationKeys('en').map((key) => key.split('.')[0]));
  const keyLiteral = new RegExp(
    `['"\`]((?:${[...sections].join('|')})\\.[^'"\`]+)['"\`](?!:)`,
    'g',
  );

  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName))
    .flatMap((fileName) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(keyLiteral),
    ])
    .map(([, key]) => new RegExp(`^${key.replaceAll('.', '\\.').replace(/\$\{.+?\}/g, '.+')}$`));
}

function flattenTexts(key, value) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenTexts(`${key}.${name}`, child));
}
