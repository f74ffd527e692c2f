import os from 'node:os';
import { CONSOLE_PATH } from '../../console/consoleAssets.js';
import { getAvailableLogins } from '../../console/describeDemo.js';

/** Prints how to open each running part. `previewUrl` and `metroPort` are absent without Metro. */
export function printInstructions({ serverUrl, hasDatabase, previewUrl, metroPort, isLan }) {
  const sections = [
    describeAddresses({ serverUrl, hasDatabase, previewUrl }),
    isLan && describePhoneSteps(metroPort),
    describeLogins(hasDatabase),
  ];
  for (const lines of sections.filter(Boolean)) console.log(`\n${lines.join('\n  ')}`);
  console.log('\nPress Ctrl-C to stop.');
}

function describeAddresses({ serverUrl, hasDatabase, previewUrl }) {
  return [
    hasDatabase ? 'Tenlo is running.' : 'Tenlo is running on the in-memory API.',
    previewUrl && `Browser preview  ${previewUrl} (blank until Metro has built the first bundle)`,
    `Dev console      ${serverUrl}${CONSOLE_PATH}`,
    hasDatabase && `Back office      ${serverUrl}/admin/ (the dev console signs you in)`,
    `API              ${serverUrl}`,
  ].filter(Boolean);
}

function describePhoneSteps(metroPort) {
  const metroUrls = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${metroPort}`);
  return [
    'On a phone on this network:',
    '1. Install the development build once: cd dev && npx expo run:android --device --no-bundler (or run:ios)',
    `2. Open Tenlo Dev and enter ${metroUrls.join(' or ') || `this computer's address, with port ${metroPort}`}`,
    '3. In the dev console, move a store to your coordinates',
  ];
}

function describeLogins(hasDatabase) {
  return [
    "Test logins (the email code arrives in the dev console's inbox):",
    ...getAvailableLogins(hasDatabase).map(
      ({ email, name, companyName }) => `${email.padEnd(25)}${name}, ${companyName}`,
    ),
  ];
}
