import type { components } from '@app/generated/api';

type PullResponse = components['schemas']['PullResponse'];
type PushResponse = components['schemas']['PushResponse'];

export const INITIAL_EPOCH = 'initial-epoch';

function buildCommonFields() {
  return {
    items: [],
    warranties: [],
    repairs: [],
    photos: [],
    deletions: [],
    cursor: 1,
    epoch: INITIAL_EPOCH,
    serverTime: new Date().toISOString(),
  };
}

export function buildPullResponse(
  overrides: Partial<PullResponse> = {},
): PullResponse {
  return { ...buildCommonFields(), hasMore: false, ...overrides };
}

export function buildPushResponse(
  overrides: Partial<PushResponse> = {},
): PushResponse {
  return {
    ...buildCommonFields(),
    previousCursor: 1,
    rejections: [],
    ...overrides,
  };
}
