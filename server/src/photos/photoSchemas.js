import { PHOTO_KINDS } from '@tenlo/domain/devices';
import { z } from 'zod';
import { idParamsSchema } from '../http/schemas.js';

export const photoParamsSchema = idParamsSchema.extend({ kind: z.enum(PHOTO_KINDS) });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
