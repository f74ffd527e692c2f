import { test } from '@playwright/test';
import { PREVIEW_DIRECTORY } from '../support/paths.js';
import { runBuild } from './runBuild.js';

test('export the browser preview', () =>
  runBuild(`npx expo export dev --platform web --output-dir "${PREVIEW_DIRECTORY}"`, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  }));
