import { test } from '@playwright/test';
import { runBuild } from './runBuild.js';

test('build the back office', () => runBuild('npm run build'));
