import { setTimeout as delay } from 'node:timers/promises';

const STATUS_POLL_INTERVAL_MS = 250;
// Expo prints a screenful just after it starts to answer, which would push earlier output away.
const MENU_OUTPUT_DELAY_MS = 1500;

/** Starts Metro for the dev Expo project and resolves once it answers. Its exit stops `script`. */
export async function startMetro(script, { port, metroPort, previewUrl, isLan }) {
  const args = ['start', '--dev-client', '--port', metroPort, isLan ? '--lan' : '--localhost'];
  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    ...process.env,
    EXPO_PUBLIC_DEV_API_PORT: port,
  };
  // In a terminal, Expo reads Ctrl-C as a key press and exits without signalling this process.
  script.runExecutable('expo', args, { workspace: 'dev', env }).then(script.stop);

  while (!(await isResponding(`${previewUrl}/status`))) await delay(STATUS_POLL_INTERVAL_MS);
  await delay(MENU_OUTPUT_DELAY_MS);
}

function isResponding(url) {
  return fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );
}
