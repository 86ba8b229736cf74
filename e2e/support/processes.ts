import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

export const VENV_BIN_DIRECTORY = 'server/.venv/bin';

/** Runs a program of the server's virtual environment and returns its standard output. */
export async function runServerProgram(
  name: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    `${VENV_BIN_DIRECTORY}/${name}`,
    args,
  );
  return stdout.trim();
}

/** Returns a function that stops the process. */
export function startProcess(
  command: string,
  args: string[],
): () => Promise<unknown> {
  const child = spawn(command, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  return () => {
    child.kill();
    return exitPromise;
  };
}

export async function waitForUrl(url: string): Promise<void> {
  await expect(async () => {
    const response = await fetch(url);
    expect(response.status).toBe(200);
  }).toPass({ intervals: [200], timeout: 60_000 });
}
