import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve('scripts/dev.mjs');

test('a missing Python environment is named in one line', () => {
  const { status, stderr } = spawnSync('node', [SCRIPT_PATH], { cwd: tmpdir(), encoding: 'utf8' });

  expect(status).toBe(1);
  expect(stderr).toMatch(/^server\/\.venv is missing\. Run: .+\n$/);
});

test("the app's command runs, and its exit stops the server", () => {
  const { stdout, signal } = spawnSync('npm', ['run', 'dev', '--', '--help'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
    encoding: 'utf8',
    timeout: 50_000,
  });

  expect(stdout).toContain('expo start');
  expect(signal).toBeNull();
});
