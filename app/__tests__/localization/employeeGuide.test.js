import { readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from '../../localization/en';
import { es } from '../../localization/es';

function listTexts(tree) {
  return typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(listTexts);
}

function readBoldLabels(fileName) {
  const guide = readFileSync(path.join(__dirname, '../../../docs', fileName), 'utf8');
  return [...guide.matchAll(/\*\*([^*]+)\*\*/g)].map(([, label]) => label.replace(/\s+/g, ' '));
}

test.each([
  ['employee-guide.md', en],
  ['employee-guide.es.md', es],
])('every bold label in %s is a text of the app', (fileName, translations) => {
  const texts = listTexts(translations);

  const unknownLabels = readBoldLabels(fileName).filter((label) => !texts.includes(label));

  expect(unknownLabels).toEqual([]);
});
