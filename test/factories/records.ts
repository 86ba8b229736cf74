import { v4 as generateUuid } from 'uuid';

import { getPhotoFileName } from '@app/data/photos/paths';
import {
  type LocalItem,
  type LocalPhoto,
  type LocalRepair,
  type LocalWarranty,
  SYNCED_FIELDS,
  type User,
} from '@app/domain/records';

const TIMESTAMP = '2024-03-01T12:00:00.000Z';

function buildCommonFields() {
  return { id: generateUuid(), updatedAt: TIMESTAMP, ...SYNCED_FIELDS };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'sam@example.com',
    displayName: 'Sam',
    phone: null,
    role: 'owner',
    businessId: null,
    warrantyRemindersEnabled: true,
    messageNotificationsEnabled: true,
    emailNotificationsEnabled: true,
    supportEmail: 'support@example.com',
    createdAt: TIMESTAMP,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildItem(overrides: Partial<LocalItem> = {}): LocalItem {
  return {
    ...buildCommonFields(),
    type: 'item',
    name: 'Laptop',
    category: 'computer',
    currency: 'GBP',
    fixPriority: 'fine',
    brand: null,
    modelNumber: null,
    serialNumber: null,
    purchaseDate: null,
    purchasePrice: null,
    store: null,
    conditionNotes: null,
    importKey: null,
    ...overrides,
  };
}

export function buildWarranty(
  overrides: Partial<LocalWarranty> = {},
): LocalWarranty {
  return {
    ...buildCommonFields(),
    type: 'warranty',
    itemId: generateUuid(),
    provider: 'Lenovo',
    coverage: 'Parts and labour',
    startDate: '2024-03-01',
    endDate: '2025-03-01',
    lengthMonths: null,
    reminder: false,
    receiptPhotoId: null,
    ...overrides,
  };
}

export function buildRepair(overrides: Partial<LocalRepair> = {}): LocalRepair {
  return {
    ...buildCommonFields(),
    type: 'repair',
    itemId: generateUuid(),
    date: '2024-09-14',
    businessId: null,
    businessName: 'Holborn Computer Clinic',
    description: 'Replaced the hinge',
    cost: null,
    outcome: 'fixed',
    ...overrides,
  };
}

export function buildPhoto({
  id = generateUuid(),
  ...overrides
}: Partial<LocalPhoto> = {}): LocalPhoto {
  return {
    ...buildCommonFields(),
    type: 'photo',
    id,
    itemId: generateUuid(),
    repairId: null,
    kind: 'condition',
    width: 2048,
    height: 1536,
    remoteKey: `${id}.jpg`,
    fileName: getPhotoFileName(id),
    uploadState: 'uploaded',
    uploadErrorCode: null,
    ...overrides,
  };
}
