import dayjs from 'dayjs';

import type { components } from '@app/generated/api';

import type { WarrantyStatus } from './warranties';

type Schemas = components['schemas'];

export type Thread = Schemas['Thread'];
export type Message = Schemas['Message'];
export type ItemSnapshot = NonNullable<Thread['itemSnapshot']>;
export type ReportReason = Schemas['ReportReason'];
export type Role = Message['senderRole'];

/** The item of a request as the business saw it. The item may since have been deleted. */
export type RequestItem = ItemSnapshot & { id: string };

type ThreadAccess = 'open' | 'closed' | 'blockedBySelf' | 'blockedByOther';

const REPLY_TIMEOUT_DAYS = 2;

export function getOtherRole(role: Role): Role {
  return role === 'owner' ? 'business' : 'owner';
}

export function getUnreadCount(thread: Thread, role: Role): number {
  return role === 'owner' ? thread.unreadOwner : thread.unreadBusiness;
}

export function getReadSequence(thread: Thread, role: Role): number {
  return role === 'owner'
    ? thread.ownerReadSequence
    : thread.businessReadSequence;
}

export function applyReadMark(
  thread: Thread,
  role: Role,
  sequence: number,
): Thread {
  return role === 'owner'
    ? { ...thread, unreadOwner: 0, ownerReadSequence: sequence }
    : { ...thread, unreadBusiness: 0, businessReadSequence: sequence };
}

export function isBlockedBy(thread: Thread, role: Role): boolean {
  return role === 'owner'
    ? thread.isBlockedByOwner
    : thread.isBlockedByBusiness;
}

export function getThreadAccess(thread: Thread, role: Role): ThreadAccess {
  if (thread.isClosed) {
    return 'closed';
  }
  if (isBlockedBy(thread, role)) {
    return 'blockedBySelf';
  }
  return isBlockedBy(thread, getOtherRole(role)) ? 'blockedByOther' : 'open';
}

export function isReplyOverdue(thread: Thread, now: number): boolean {
  return (
    thread.lastMessage !== null &&
    !thread.hasBusinessReply &&
    dayjs(now).diff(thread.createdAt, 'day') >= REPLY_TIMEOUT_DAYS
  );
}

/** An unshared serial number is left out here, so it never leaves the device. */
export function createItemSnapshot(
  item: Omit<ItemSnapshot, 'warrantyStatus' | 'issue'>,
  request: {
    warrantyStatus: WarrantyStatus;
    issue: string;
    includeSerial: boolean;
  },
): ItemSnapshot {
  return {
    name: item.name,
    category: item.category,
    brand: item.brand,
    modelNumber: item.modelNumber,
    serialNumber: request.includeSerial ? item.serialNumber : null,
    purchaseDate: item.purchaseDate,
    warrantyStatus: request.warrantyStatus,
    issue: request.issue.trim(),
  };
}

/** Joins `issue` and `notes` as consecutive sentences. */
export function buildRequestBody(issue: string, notes: string): string {
  const separator = /[\p{L}\p{N}]$/u.test(issue.trim()) ? '. ' : ' ';
  return [issue.trim(), notes.trim()].filter(Boolean).join(separator);
}

/** Recovers the notes from a result of `buildRequestBody`. */
export function getRequestNotes(body: string, issue: string): string {
  return body.startsWith(issue)
    ? body.slice(issue.length).replace(/^\.? /, '')
    : body;
}
