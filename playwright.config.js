import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/chromium';
import {API_WEB_SERVER} from './e2e/support/apiServer';
import {VIEWPORTS} from './test/viewports';

const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);
// A development build, so that React's warnings reach the console.
const viteOptions = '--config dev/vite.config.mjs --mode development';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.js', use: {viewport: VIEWPORTS.phone}},
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name: `screens-${name}`,
      testMatch: '*.screens.js',
      use: {viewport},
    })),
  ],
  webServer: [
    API_WEB_SERVER,
    {
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${previewPort} --strictPort`,
      env: {NODE_ENV: 'development'},
      url: `http://127.0.0.1:${previewPort}`,
      timeout: 180_000,
    },
  ],
});
