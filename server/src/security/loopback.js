import { isIPv4 } from 'node:net';

export function isLoopbackHost(host) {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
}
