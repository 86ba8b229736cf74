import fc from 'fast-check';

import { getErrorCode } from '@app/api/errors';
import { saveItem, saveRepair, saveWarranty } from '@app/data/inventory/edits';
import { deleteRecord } from '@app/data/inventory/localChanges';
import { syncNow } from '@app/data/sync/run';
import {
  getCascadeIds,
  getItemId,
  type InventoryRecord,
} from '@app/domain/records';
import { buildItem, buildRepair, buildWarranty } from '@test/factories/records';

import type { Device } from './device';

/** The creations and deletions so far, which determine the expected records. */
export interface History {
  createdRecords: InventoryRecord[];
  deletedIds: Set<string>;
}

interface OperationContext {
  device: Device;
  history: History;
  /** One of the records on `device`. */
  target: InventoryRecord;
  text: string;
}

function saveText(device: Device, record: InventoryRecord, text: string) {
  switch (record.type) {
    case 'item':
      return device.dispatch(
        saveItem({ item: { ...record, conditionNotes: text } }),
      );
    case 'warranty':
      return device.dispatch(
        saveWarranty({
          warranty: { ...record, coverage: text },
          receiptPhoto: null,
        }),
      );
    case 'repair':
      return device.dispatch(
        saveRepair({ repair: { ...record, description: text } }),
      );
  }
}

function createRecord(
  { device, history, text }: Omit<OperationContext, 'target'>,
  record: InventoryRecord,
) {
  history.createdRecords.push(record);
  return saveText(device, record, text);
}

const OPERATIONS = {
  addItem: context => createRecord(context, buildItem()),
  addWarranty: context =>
    createRecord(context, buildWarranty({ itemId: getItemId(context.target) })),
  addRepair: context =>
    createRecord(context, buildRepair({ itemId: getItemId(context.target) })),
  editRecord: ({ device, target, text }) => saveText(device, target, text),
  deleteRecord({ device, history, target }) {
    history.deletedIds.add(target.id);
    return device.dispatch(deleteRecord(target));
  },
  syncNow: ({ device }) => device.dispatch(syncNow()),
  restart: ({ device }) => device.restart(),
  dropNextResponse: ({ device }) => device.dropNextResponse(),
  disconnect: ({ device }) => device.services.network.setOnline(false),
  reconnect: ({ device }) => device.reconnect(),
} satisfies Record<string, (context: OperationContext) => unknown>;

export interface Operation {
  name: keyof typeof OPERATIONS;
  deviceIndex: 0 | 1;
  targetIndex: number;
  text: string;
}

export const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  name: fc.oneof(
    {
      arbitrary: fc.constantFrom(
        ...(Object.keys(OPERATIONS) as Operation['name'][]),
      ),
      weight: 3,
    },
    { arbitrary: fc.constant('editRecord'), weight: 1 },
  ),
  deviceIndex: fc.constantFrom(0, 1),
  // A small range makes the two devices choose the same record often.
  targetIndex: fc.nat(5),
  text: fc.string({ unit: 'grapheme' }),
});

/** A child can arrive one page before its item, and no screen shows it until then. */
function getReachableRecords(device: Device): InventoryRecord[] {
  const records = device.getRecords();
  const ids = new Set(records.map(({ id }) => id));
  return records.filter(record => ids.has(getItemId(record)));
}

/** On a device without records, every operation adds an item. */
export async function runOperation(
  device: Device,
  history: History,
  { name, targetIndex, text }: Operation,
) {
  const records = getReachableRecords(device);
  const target = records[targetIndex % records.length];
  const context = { device, history, text };
  if (!target) {
    await createRecord(context, buildItem());
    return;
  }
  try {
    await OPERATIONS[name]({ ...context, target });
  } catch (error) {
    // A background pull can apply the other device's deletion just before the save.
    const isExpected =
      getErrorCode(error) === 'record_deleted' &&
      history.deletedIds.has(getItemId(target));
    if (!isExpected) {
      throw error;
    }
  }
}

export function getExpectedIds({
  createdRecords,
  deletedIds,
}: History): string[] {
  return createdRecords
    .filter(record => !getCascadeIds(record).some(id => deletedIds.has(id)))
    .map(({ id }) => id);
}
