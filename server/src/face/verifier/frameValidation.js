import { ApiError } from '@tenlo/domain/errors';
import { LIMITS } from '@tenlo/domain/limits';
import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

async function readDimensions(frame, frameName) {
  try {
    return await sharp(frame, { limitInputPixels: false }).metadata();
  } catch (cause) {
    throw new ApiError('invalid_image', `${frameName} has no readable JPEG header`, { cause });
  }
}

async function assertValidFrame(frame, frameName) {
  if (frame.length > LIMITS.frameBytes) {
    throw new ApiError('payload_too_large', `${frameName} exceeds ${LIMITS.frameBytes} bytes`);
  }
  // Checked before sharp sees the bytes, so that none of its other parsers runs on client input.
  if (!frame.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('invalid_image', `${frameName} is not a JPEG`);
  }
  const { width, height } = await readDimensions(frame, frameName);
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError('payload_too_large', `${frameName} exceeds ${LIMITS.imagePixels} pixels`);
  }
}

/** Reads only the headers, so that a bad frame is refused without waiting for a worker. */
export async function assertValidFrames(frames) {
  for (const [index, frame] of frames.entries()) {
    await assertValidFrame(frame, `frames[${index}]`);
  }
}
