import path from 'node:path';

// Derived from the preview's port, so that parallel runs and `npm run dev` do not collide.
const API_PORT = Number(process.env.PREVIEW_PORT ?? 4173) + 4000;

const databaseUrl = new URL(
  process.env.TEST_DATABASE_URL ??
    'postgresql://postgres:postgres@127.0.0.1:5432',
);
databaseUrl.pathname = '/tailslate_e2e';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const API_STORAGE_DIRECTORY = path.resolve('build/e2e-storage');

/** Playwright's `webServer` entry: the real server, on its own port and database. */
export const API_WEB_SERVER = {
  command: 'node dev/server/start.mjs',
  env: {
    API_HOST: '127.0.0.1',
    API_PORT: String(API_PORT),
    DATABASE_URL: databaseUrl.href,
    STORAGE_DIRECTORY: API_STORAGE_DIRECTORY,
  },
  url: `${API_URL}/health`,
  stdout: 'pipe',
  timeout: 180_000,
};
