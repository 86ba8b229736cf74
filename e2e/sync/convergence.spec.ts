import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { getResponseData } from '@app/api/client';
import type { ChangeSet } from '@app/data/sync/changeSets';

import { createOwner } from '../support/accounts';
import { startDevice } from './device';
import {
  getExpectedIds,
  type History,
  type Operation,
  operationArbitrary,
  runOperation,
} from './operations';

function indexRecords({ items, warranties, repairs }: ChangeSet) {
  return new Map(
    [...items, ...warranties, ...repairs].map(record => [record.id, record]),
  );
}

async function checkConvergence(operations: Operation[]) {
  const owner = await createOwner();
  const devices = [await startDevice(owner), await startDevice(owner)] as const;
  const [first, second] = devices;
  const history: History = { createdRecords: [], deletedIds: new Set() };

  for (const operation of operations) {
    await runOperation(devices[operation.deviceIndex], history, operation);
  }
  await first.reconnect();
  await second.reconnect();
  await first.reconnect();
  devices.forEach(device => device.stop());

  const serverRecords = indexRecords(
    await getResponseData(
      owner.api.GET('/sync', { params: { query: { cursor: 0 } } }),
    ),
  );
  expect(indexRecords(first.getChangeSet())).toEqual(serverRecords);
  expect(indexRecords(second.getChangeSet())).toEqual(serverRecords);
  expect(new Set(serverRecords.keys())).toEqual(
    new Set(getExpectedIds(history)),
  );
}

test('two devices end identical to the server after random edits and faults', async () => {
  const operations = fc.array(operationArbitrary, {
    minLength: 40,
    maxLength: 60,
  });

  // Shrinking would repeat hundreds of runs against the server.
  await fc.assert(fc.asyncProperty(operations, checkConvergence), {
    seed: 1,
    numRuns: 10,
    endOnFailure: true,
  });
});
