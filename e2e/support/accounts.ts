import { randomUUID } from 'node:crypto';

import createClient from 'openapi-fetch';

import type { Item } from '@app/domain/records';
import type { paths } from '@app/generated/api';
import { signInWithMailedCode } from '@dev/testLogins';

export function createEmailAddress(): string {
  return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in without a browser. The returned client throws on an error status. */
export async function signInToApi(login: string) {
  const apiUrl = process.env.PREVIEW_API_URL;
  const mailUrl = process.env.PREVIEW_MAIL_URL;
  const { token, user } = await signInWithMailedCode(
    { apiUrl, mailUrl },
    login,
  );
  const api = createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
  api.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(
          `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
        );
      }
    },
  });
  return { api, token, user };
}

/** Creates an owner account that no other test uses. */
export async function createOwner({
  items = [],
}: { items?: Partial<Item>[] } = {}) {
  const email = createEmailAddress();
  const { api, token } = await signInToApi(email);
  const { data: user } = await api.PUT('/account/role', {
    body: { role: 'owner' },
  });
  const records = items.map(item => ({
    id: randomUUID(),
    category: 'other',
    currency: 'GBP',
    fixPriority: 'fine',
    updatedAt: new Date().toISOString(),
    ...item,
  }));
  await api.PUT('/sync', { body: { items: records } });
  return { api, email, token, user, items: records };
}
