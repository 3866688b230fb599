import {defineConfig} from '@playwright/test';
import {rmSync} from 'node:fs';
import which from 'which';

// Each run has its own output directory, which is kept only after a failure.
// Workers also load this file, and inherit the variable.
if (!process.env.E2E_OUTPUT_DIRECTORY) {
  const outputDirectory = `test-results/${process.pid}`;
  process.env.E2E_OUTPUT_DIRECTORY = outputDirectory;
  process.on('exit', exitCode => {
    if (exitCode === 0) {
      rmSync(outputDirectory, {recursive: true, force: true});
    }
  });
}

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: {
    command: 'exec node --import tsx e2e/support/testServices.ts',
    // Playwright exports each named group as an uppercase environment variable.
    wait: {stdout: /Test services: (?<e2e_services>\{.*\})/},
    timeout: 180_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 20_000},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: /e2e\/[^/]+\.spec\.ts$/},
    {name: 'demo-data', testDir: 'e2e/support', testMatch: 'demoData.setup.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      dependencies: ['demo-data'],
      timeout: 300_000,
      use: {deviceScaleFactor: 2},
    },
    {name: 'benchmark', testDir: 'e2e/benchmarks', timeout: 1_200_000},
  ],
});
