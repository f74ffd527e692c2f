import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { test } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../support/paths.js';

const BUILD_TIMEOUT_MS = 900_000;

/** Runs `command` in the repository, unless E2E_REUSE_BUILD asks for the previous build. */
export async function runBuild(command, env) {
  if (process.env.E2E_REUSE_BUILD) return;
  test.setTimeout(BUILD_TIMEOUT_MS);
  await promisify(exec)(command, { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, ...env } });
}
