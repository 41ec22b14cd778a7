import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContext } from '@playwright/test';

/** Nothing listens here: `serveExport` answers every request from disk. */
export const ORIGIN = 'http://localhost:8090';

const EXPORT = join(__dirname, '../../dev/dist');

const pathDirectories: string[] = (process.env.PATH ?? '').split(delimiter);

const systemChromiumPath = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
]
  .flatMap((name) => pathDirectories.map((directory) => join(directory, name)))
  .find((path) => existsSync(path));

export const chromiumLaunch = { executablePath: process.env.CHROMIUM_PATH ?? systemChromiumPath };

/** Serves the web export as an installed bundle would be. Returns the requests for other hosts. */
export async function serveExport(context: BrowserContext): Promise<string[]> {
  const outside: string[] = [];
  await context.route('**/*', (route) => {
    const { origin, pathname, href } = new URL(route.request().url());
    if (origin !== ORIGIN) {
      outside.push(href);
      return route.abort();
    }
    const path = join(EXPORT, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
    return existsSync(path) ? route.fulfill({ path }) : route.fulfill({ status: 404 });
  });
  return outside;
}
