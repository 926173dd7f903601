const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the installed browser: CHROMIUM_PATH, else the first one on PATH. */
function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

module.exports = {findChromium};
