import { execSync } from 'node:child_process';

export const APP_PORT = Number(process.env.E2E_PORT ?? 8190);
export const API_PORT = APP_PORT + 1;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const path = execSync('command -v chromium || command -v chromium-browser || true')
    .toString()
    .trim();
  if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return path;
}
