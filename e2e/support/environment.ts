import { existsSync } from 'node:fs';
import path from 'node:path';

const apiPort = Number(process.env.E2E_PORT_BASE ?? 18100);
const previewPort = apiPort + 1;
const portalPort = apiPort + 2;

export const API_URL = `http://127.0.0.1:${apiPort}`;
export const PREVIEW_URL = `http://localhost:${previewPort}`;
export const PORTAL_URL = `http://localhost:${portalPort}/portal/`;

/** The PostgreSQL server of `DATABASE_URL`, with a database that only these tests use. */
function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/balcao_e2e_${apiPort}`;
  return url.toString();
}

export const SERVER_ENVIRONMENT = {
  API_PORT: String(apiPort),
  PREVIEW_PORT: String(previewPort),
  PORTAL_PORT: String(portalPort),
  DATABASE_URL: getDatabaseUrl(),
};

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` or a Chromium on `PATH`; undefined selects Playwright's own. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}
