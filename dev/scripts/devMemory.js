import { registerMemoryConsoleRoutes } from '../console/memoryConsoleRoutes.js';
import { seedMemoryState } from '../demo/seedMemoryState.js';
import { startMemoryServer } from '../memory/startMemoryServer.js';
import { printInstructions } from './support/instructions.js';
import { readAppNetworkOptions } from './support/networkOptions.js';
import { runScript } from './support/runScript.js';
import { startMetro } from './support/startMetro.js';

runScript(async (script) => {
  const options = await readAppNetworkOptions();
  const server = await startMemoryServer(options);
  script.addCleanup(server.close);
  registerMemoryConsoleRoutes(server, options.previewUrl);
  await seedMemoryState(server.state);
  await startMetro(script, options);
  printInstructions({ ...options, serverUrl: server.url, hasDatabase: false });
});
