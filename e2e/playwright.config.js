import { defineConfig } from '@playwright/test';
import { baseConfig, createProjects } from './support/baseConfig.js';

export default defineConfig(baseConfig, { projects: createProjects('tests') });
