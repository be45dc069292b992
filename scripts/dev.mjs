import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const PYTHON_PATH = 'server/.venv/bin/python';

if (!existsSync(PYTHON_PATH)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
  );
  process.exit(1);
}

if (existsSync('.env')) process.loadEnvFile();

// Raw output leaves the terminal to Expo, for its QR code and keyboard commands.
concurrently(
  [
    { command: '.venv/bin/python -m dev', cwd: 'server' },
    { command: ['expo start', ...process.argv.slice(2), 'dev'].join(' ') },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
).result.catch(() => process.exit(1));
