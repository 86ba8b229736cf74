import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import { build, preview } from 'vite';

import {
  runServerProgram,
  startProcess,
  VENV_BIN_DIRECTORY,
  waitForUrl,
} from './processes';

const HOST = '127.0.0.1';
const POSTCODE_FILE = 'e2e/support/postcodes.csv';

type Teardown = () => Promise<unknown>;

function configureEnvironment(directory: string): void {
  process.loadEnvFile('dev/dev.env');
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname = `/fixfolio_e2e_${process.pid}`;
  process.env.DATABASE_URL = databaseUrl.href;
  process.env.DATABASE_POOL_SIZE = '3';
  process.env.PHOTO_DIRECTORY = path.join(directory, 'photos');
}

function runDatabaseCommand(...args: string[]): Promise<string> {
  return runServerProgram('python', ['-m', 'dev.database', ...args]);
}

async function startMailServer(): Promise<Teardown> {
  const smtpPort = await getPort({ host: HOST });
  const webPort = await getPort({ host: HOST });
  process.env.SMTP_URL = `smtp://${HOST}:${smtpPort}`;
  process.env.PREVIEW_MAIL_URL = `http://${HOST}:${webPort}`;
  return startProcess('node_modules/.bin/maildev', [
    `--ip=${HOST}`,
    `--smtp=${smtpPort}`,
    `--web=${webPort}`,
  ]);
}

async function startApi(): Promise<Teardown> {
  const port = await getPort({ host: HOST });
  process.env.PREVIEW_API_URL = `http://${HOST}:${port}`;
  return startProcess(`${VENV_BIN_DIRECTORY}/uvicorn`, [
    '--factory',
    'fixfolio.main:create_app',
    `--port=${port}`,
    '--log-level=warning',
  ]);
}

async function startPreview(outputDirectory: string): Promise<Teardown> {
  const port = await getPort({ host: HOST });
  process.env.PREVIEW_URL = `http://${HOST}:${port}`;
  const config = {
    configFile: 'dev/preview/vite.config.mts',
    build: { outDir: outputDirectory },
    preview: { port },
  };
  await build({ ...config, logLevel: 'error' });
  const server = await preview({ ...config, logLevel: 'silent' });
  return () => server.close();
}

/** Starts the real server and the preview on free ports. Tests read the addresses from the environment. */
export default async function startServers(): Promise<Teardown> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fixfolio-e2e-'));
  configureEnvironment(directory);

  const teardowns: Teardown[] = [
    () => rm(directory, { recursive: true }),
    () => runDatabaseCommand('drop'),
  ];
  async function stopServers() {
    for (const teardown of teardowns.toReversed()) {
      await teardown();
    }
  }

  try {
    await runDatabaseCommand('prepare', '--postcode-file', POSTCODE_FILE);
    teardowns.push(await startMailServer());
    teardowns.push(await startApi());
    teardowns.push(await startPreview(path.join(directory, 'preview')));
    await waitForUrl(`${process.env.PREVIEW_MAIL_URL}/healthz`);
    await waitForUrl(`${process.env.PREVIEW_API_URL}/health`);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
