import { watchBackOffice } from './support/backOfficeBuild.js';
import { printInstructions } from './support/instructions.js';
import { readAppNetworkOptions } from './support/networkOptions.js';
import { runScript } from './support/runScript.js';
import { startDemoServer } from './support/startDemoServer.js';
import { startMetro } from './support/startMetro.js';

runScript(async (script) => {
  const options = await readAppNetworkOptions();
  const server = await startDemoServer(options);
  script.addCleanup(server.close);
  await Promise.all([watchBackOffice(script), startMetro(script, options)]);
  printInstructions({ ...options, serverUrl: server.url, hasDatabase: true });
});
