import { buildMessage, buildThread } from '@test/factories/messaging';

import {
  buildRequestBody,
  getRequestNotes,
  getThreadAccess,
  isReplyOverdue,
} from './threads';

const REQUEST_CASES = [
  ['Gears slip', 'Mostly on hills.', 'Gears slip. Mostly on hills.'],
  ['Gears slip!', 'Mostly on hills.', 'Gears slip! Mostly on hills.'],
  ['Gears slip', '', 'Gears slip'],
  ['', 'Mostly on hills.', 'Mostly on hills.'],
];

describe('buildRequestBody', () => {
  it.each(REQUEST_CASES)('joins %j and %j as %j', (issue, notes, body) => {
    expect(buildRequestBody(issue, notes)).toBe(body);
  });
});

describe('getRequestNotes', () => {
  it.each(REQUEST_CASES)(
    'separates %j from the notes %j',
    (issue, notes, body) => {
      expect(getRequestNotes(body, issue)).toBe(notes);
    },
  );
});

describe('getThreadAccess', () => {
  it.each([
    [{}, 'open'],
    [{ isBlockedByOwner: true }, 'blockedBySelf'],
    [{ isBlockedByBusiness: true }, 'blockedByOther'],
    [{ isBlockedByOwner: true, isBlockedByBusiness: true }, 'blockedBySelf'],
    [{ isBlockedByOwner: true, isClosed: true }, 'closed'],
  ])('treats %j as %s for the owner', (overrides, expected) => {
    expect(getThreadAccess(buildThread(overrides), 'owner')).toBe(expected);
  });
});

describe('isReplyOverdue', () => {
  it.each([
    ['2024-01-03T08:59:00Z', false, false],
    ['2024-01-03T09:00:00Z', false, true],
    ['2024-01-03T09:00:00Z', true, false],
  ])(
    'at %s with hasBusinessReply %s returns %s',
    (now, hasBusinessReply, expected) => {
      const thread = buildThread({
        createdAt: '2024-01-01T09:00:00Z',
        lastMessage: buildMessage(),
        hasBusinessReply,
      });

      expect(isReplyOverdue(thread, Date.parse(now))).toBe(expected);
    },
  );
});
