import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const CONSOLE_PATH = '/dev/console';

/** The directories that the console page loads files from, keyed by URL prefix. */
export const CONSOLE_ASSET_DIRECTORIES = {
  [CONSOLE_PATH]: path.join(import.meta.dirname, 'page'),
  [`${CONSOLE_PATH}/domain`]: path.dirname(require.resolve('@tenlo/domain/palettes')),
  [`${CONSOLE_PATH}/images`]: path.dirname(require.resolve('@tenlo/app/assets/logo.svg')),
  [`${CONSOLE_PATH}/font`]: path.dirname(require.resolve('@fontsource-variable/inter')),
  [`${CONSOLE_PATH}/icons`]: path.join(path.dirname(require.resolve('ionicons')), 'svg'),
};
