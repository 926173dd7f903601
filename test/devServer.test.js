import {spawnSync} from 'node:child_process';
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const LAUNCHER_PATH = path.join(__dirname, '../dev/server/start.mjs');

const runLauncher = (launcherPath, environment) =>
  spawnSync(process.execPath, [launcherPath], {
    encoding: 'utf8',
    env: {...process.env, ...environment},
  });

describe('dev server launcher', () => {
  let temporaryDirectory;

  beforeEach(() => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tailslate-'));
  });

  afterEach(() => {
    rmSync(temporaryDirectory, {recursive: true});
  });

  it("prints one line and exits 0 without the server's packages", () => {
    const launcherPath = path.join(temporaryDirectory, 'dev/server/start.mjs');
    cpSync(LAUNCHER_PATH, launcherPath);

    expect(runLauncher(launcherPath)).toMatchObject({
      status: 0,
      stderr: '',
      stdout: expect.stringMatching(/^.*poetry -C server install.*\n$/),
    });
  });

  it('prints one line and exits 0 when PostgreSQL does not answer', () => {
    const environment = {
      DATABASE_URL: `postgresql:///tailslate?host=${temporaryDirectory}`,
    };

    expect(runLauncher(LAUNCHER_PATH, environment)).toMatchObject({
      status: 0,
      stderr: '',
      stdout: expect.stringMatching(/^Server not started: .*\n$/),
    });
  });
});
