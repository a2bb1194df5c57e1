import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { join } from 'node:path';

import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  SCENARIO_PORT,
} from './e2e/support/addresses';

const SMALL_PHONE = { width: 320, height: 640 };
const EXPORT_DIRECTORY = `dist/${API_PORT}`;
// The server sends a recording to the AI only if it has speech. This is flite's slt voice.
const MICROPHONE_INPUT_PATH = join(__dirname, 'e2e/support/microphone-speech.wav');

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

const serverOptions = {
  env: { E2E_PORT: String(API_PORT) },
  gracefulShutdown: { signal: 'SIGTERM', timeout: 3_000 },
  timeout: 600_000,
} as const;

export default defineConfig({
  outputDir: `test-results/${API_PORT}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${MICROPHONE_INPUT_PATH}`,
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: ['acceptance/*.spec.ts', 'flows/*.spec.ts'] },
    { name: 'benchmark', testDir: 'e2e/benchmarks' },
    { name: 'light', testDir: 'e2e/screenshots' },
    { name: 'dark', testDir: 'e2e/screenshots', use: { colorScheme: 'dark' } },
    { name: 'es-320', testDir: 'e2e/screenshots', use: { locale: 'es', viewport: SMALL_PHONE } },
    { name: 'ko-320', testDir: 'e2e/screenshots', use: { locale: 'ko', viewport: SMALL_PHONE } },
  ],
  // Playwright starts these in order. The first creates the database.
  webServer: [
    {
      ...serverOptions,
      command: `poetry -C server run python -m dev.e2e.scenario_server ${SCENARIO_PORT}`,
      port: SCENARIO_PORT,
    },
    {
      ...serverOptions,
      command: `poetry -C server run gunicorn --bind 127.0.0.1:${API_PORT} --workers 2 --log-level warning dev.e2e.wsgi:app`,
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      command: 'poetry -C server run celery --app dev.e2e.wsgi:celery_app worker --concurrency 2',
      wait: { stdout: /\[queues\]/ },
    },
    {
      ...serverOptions,
      command: `npx expo export --platform web --no-minify --output-dir ${EXPORT_DIRECTORY} dev && poetry -C server run python -m dev.e2e.preview_server ${PREVIEW_PORT} ../dev/${EXPORT_DIRECTORY}`,
      url: PREVIEW_URL,
    },
  ],
});
