import { test as base, expect } from '@playwright/test';
import { serveExport } from './browser';
import { Family } from './family';

export const PHONE = { width: 360, height: 640 };
export const TABLET = { width: 1024, height: 768 };

/** Any test fails on a request to another host, an uncaught error or a console error. */
export const test = base.extend<{ family: Family; errors: string[] }>({
  errors: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provide(errors);
    expect(errors).toEqual([]);
  },
  family: async ({ page, context, errors: _errors }, provide) => {
    const outside = await serveExport(context);
    await provide(new Family(page));
    expect(outside).toEqual([]);
  },
});

export { expect };
