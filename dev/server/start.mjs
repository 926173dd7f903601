// Runs dev_server.py in the server's virtual environment. Without the server's
// packages it exits with status 0, so that `npm run dev` still runs the app.
import {spawn, spawnSync} from 'node:child_process';
import path from 'node:path';

const PYTHON_PATH = path.resolve(
  import.meta.dirname,
  '../../server/.venv/bin/python',
);

function hasServerPackages() {
  const {error, stderr} = spawnSync(PYTHON_PATH, ['-c', 'import app.main']);
  return !error && !stderr.includes('ModuleNotFoundError');
}

function startServer() {
  const scriptPath = path.join(import.meta.dirname, 'dev_server.py');
  const server = spawn(PYTHON_PATH, ['-u', scriptPath], {stdio: 'inherit'});
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.on(signal, () => server.kill('SIGTERM'));
  }
  server.on('exit', exitCode => process.exit(exitCode ?? 0));
}

if (hasServerPackages()) {
  startServer();
} else {
  console.log(
    'Server not started: its packages are missing. Run "poetry -C server install".',
  );
}
