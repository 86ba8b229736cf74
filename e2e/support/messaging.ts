import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { expect, type Page } from '@playwright/test';
import { WebSocket } from 'ws';

import { createOwner } from './accounts';
import { fillField, pickPhotos, pressButton } from './actions';
import { searchByPostcode } from './businesses';

export const BUSINESS_NAME = 'Holborn Laptop Clinic';
export const BUSINESS_LOGIN = 'holborn-laptop-clinic@example.com';

/** The unique name distinguishes this owner's thread from the others in the business's inbox. */
export async function createLaptopOwner() {
  const owner = await createOwner({
    items: [
      {
        name: 'Laptop',
        category: 'computer',
        brand: 'Lenovo',
        modelNumber: 'X13',
        serialNumber: 'PF-4K2L9',
        purchaseDate: '2024-03-01',
      },
    ],
  });
  const displayName = `Sam ${randomUUID().slice(0, 4)}`;
  await owner.api.PATCH('/account', {
    body: { displayName, phone: '+447400123456' },
  });
  return { ...owner, displayName };
}

export async function openComposeRequest(page: Page): Promise<void> {
  await searchByPostcode(page, 'sw1a1aa', 'Computers');
  await pressButton(page, new RegExp(`^${BUSINESS_NAME}`));
  await pressButton(page, 'Message');
  await page.getByRole('heading', { name: 'Repair request' }).waitFor();
}

export async function attachPhotos(
  page: Page,
  photoCount: number,
): Promise<void> {
  await pressButton(page, 'Add photo');
  await pickPhotos(
    page,
    Array(photoCount).fill('dev/seed/pictures/laptop.jpg'),
  );
  await page
    .getByRole('button', { name: `Remove photo ${photoCount}` })
    .waitFor();
}

export async function sendRequest(page: Page, issue: string): Promise<void> {
  await fillField(page, 'What’s wrong', issue);
  await pressButton(page, 'Send');
  await page.getByRole('textbox', { name: 'Message' }).waitFor();
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await fillField(page, 'Message', body);
  await pressButton(page, 'Send');
  await page.getByLabel(`You: ${body}`, { exact: true }).waitFor();
}

/** Sends "Message 1" to "Message N" to the owner's newest thread, as another device would. */
export async function sendNumberedMessages(
  { api, token }: Awaited<ReturnType<typeof createOwner>>,
  messageCount: number,
): Promise<void> {
  const getThread = async () => (await api.GET('/threads')).data.threads[0];
  const { id: threadId } = await getThread();
  const socket = new WebSocket(
    `${process.env.PREVIEW_API_URL}/ws?token=${token}`,
  );
  await once(socket, 'open');
  for (let number = 1; number <= messageCount; number += 1) {
    const body = `Message ${number}`;
    socket.send(
      JSON.stringify({
        type: 'message.send',
        id: randomUUID(),
        threadId,
        body,
      }),
    );
  }
  await expect
    .poll(getThread)
    .toMatchObject({ lastMessage: { body: `Message ${messageCount}` } });
  socket.close();
}
