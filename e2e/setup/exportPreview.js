import { test } from '@playwright/test';
import { PREVIEW_DIRECTORY } from '../support/paths.js';
import { runBuild } from './runBuild.js';

test('export the browser preview', () =>
  runBuild(
    `npm exec --workspace dev -- expo export --platform web --output-dir "${PREVIEW_DIRECTORY}"`,
    {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  ));
