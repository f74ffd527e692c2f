import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Returns null when `filePath` does not exist. */
export function readJsonFile(filePath) {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath)) : null;
}

/** Replaces `filePath` atomically. */
export function writeJsonFile(filePath, value) {
  writeFileSync(`${filePath}.tmp`, JSON.stringify(value));
  renameSync(`${filePath}.tmp`, filePath);
}
