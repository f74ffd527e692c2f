import { constants } from 'node:zlib';
import compress from '@fastify/compress';

// Up to a default page of devices, compressing inline takes less time than setting up a stream.
const MAX_INLINE_BYTES = 64 * 1024;

export function registerCompression(scope) {
  return scope.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_INLINE_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
}
