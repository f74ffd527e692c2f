import { parseArgs } from 'node:util';
import { buildBackOffice } from './support/backOfficeBuild.js';
import { printInstructions } from './support/instructions.js';
import { LOOPBACK_HOST, readServerPort } from './support/networkOptions.js';
import { runScript } from './support/runScript.js';
import { startDemoServer } from './support/startDemoServer.js';

runScript(async (script) => {
  const { values } = parseArgs({ options: { 'skip-build': { type: 'boolean' } } });
  const port = await readServerPort(LOOPBACK_HOST);
  const server = await startDemoServer({ host: LOOPBACK_HOST, port });
  script.addCleanup(server.close);
  if (!values['skip-build']) await buildBackOffice(script);
  printInstructions({ serverUrl: server.url, hasDatabase: true });
});
