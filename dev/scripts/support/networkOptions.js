import { once } from 'node:events';
import net from 'node:net';
import { parseArgs } from 'node:util';

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORTS = { PORT: 4000, METRO_PORT: 8081 };
const MAX_PORT = 65_535;

/** Where the API and Metro listen: on the LAN, for a phone, unless `--localhost` is passed. */
export async function readAppNetworkOptions() {
  const { values } = parseArgs({ options: { localhost: { type: 'boolean' } } });
  const isLan = !values.localhost;
  const host = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  const port = await readServerPort(host);
  const metroPort = await readFreePort('METRO_PORT', host);
  return { isLan, host, port, metroPort, previewUrl: `http://localhost:${metroPort}` };
}

export function readServerPort(host) {
  return readFreePort('PORT', host);
}

/** The port in the environment variable `variableName`. The value 0 selects any free port. */
async function readFreePort(variableName, host) {
  const value = process.env[variableName] || DEFAULT_PORTS[variableName];
  if (!/^\d+$/.test(value) || value > MAX_PORT) {
    throw new Error(`${variableName} must be a number from 0 to ${MAX_PORT}, received ${value}`);
  }

  const server = net.createServer().listen(Number(value), host);
  await once(server, 'listening').catch(({ code }) => {
    const problem = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new Error(`Port ${value} ${problem}. Free it, or set ${variableName} to another port.`);
  });
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
