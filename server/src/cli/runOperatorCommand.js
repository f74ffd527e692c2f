import { parseArgs } from 'node:util';
import { readOperatorConfig } from '../config/readConfig.js';
import { createLogger } from '../createLogger.js';
import { createDatabase } from '../database/createDatabase.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { systemClock } from '../systemClock.js';

/**
 * Runs a command whose options are the keys of `optionsSchema`. `execute(context, options)` runs
 * on a migrated database and returns the setup link to print.
 */
export async function runOperatorCommand({ usage, optionsSchema, execute }) {
  if (process.argv.includes('--help')) return console.log(usage);
  try {
    const options = parseOptions(optionsSchema, usage);
    const { url, expiresAt } = await runWithContext((context) => execute(context, options));
    console.log('Give this link to the administrator, who opens it to create a passkey.');
    console.log(`It works once, until ${expiresAt.toISOString()}:\n${url}`);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

function parseOptions(schema, usage) {
  const optionNames = Object.keys(schema.shape);
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }]));
  const { values } = parseArgs({ options });

  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  const problems = error.issues.map(
    ({ path: [name], message }) => `--${name}: ${name in values ? message : 'is required'}`,
  );
  throw new Error([...problems, usage].join('\n'));
}

async function runWithContext(operation) {
  const config = readOperatorConfig(process.env);
  const databaseOptions = { databaseUrl: config.databaseUrl, logger: createLogger('warn') };
  await migrateDatabase(databaseOptions);
  const database = createDatabase(databaseOptions);
  try {
    return await operation({ config, database, clock: systemClock });
  } finally {
    await database.close();
  }
}
