import getPort from 'get-port';
import { createServer } from 'vite';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

// The other tests use a production build, which compiles libraries differently from `npm run dev`.
let server;

test.beforeAll(async () => {
  server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    cacheDir: test.info().outputPath('node_modules/.vite'),
    logLevel: 'silent',
    server: { port: await getPort({ host: '127.0.0.1' }), watch: null },
  });
  await server.listen();
});

test.afterAll(() => server.close());

test('the development server runs the animated photo viewer', async ({
  page,
}) => {
  await page.goto(`${server.resolvedUrls.local[0]}?login=owner`);
  await page
    .getByRole('heading', { name: 'Inventory' })
    .waitFor({ timeout: 60_000 });

  await pressButton(page, /^Road bike/);
  await pressButton(page, /Condition · 1 of 3/);

  await expect(page.getByRole('button', { name: /^Share/ })).toBeVisible();
});
