import createClient from 'openapi-fetch';

import type { User } from '@app/domain/records';
import type { paths } from '@app/generated/api';

const MAIL_TIMEOUT_MS = 15_000;
const MAIL_POLL_INTERVAL_MS = 50;
const EMAILS_BY_LOGIN: Record<string, string> = {
  owner: 'owner@example.com',
  business: 'business@example.com',
};

interface ServerUrls {
  apiUrl: string;
  mailUrl: string;
}

async function listMailedCodes(
  mailUrl: string,
  email: string,
): Promise<string[]> {
  const query = new URLSearchParams({ 'to.address': email });
  const response = await fetch(`${mailUrl}/email?${query}`);
  const messages: { subject: string }[] = await response.json();
  return messages.flatMap(({ subject }) => subject.match(/\b\d{6}\b/) ?? []);
}

/** Runs `requestCode` and returns the code that it mails to `email`. */
export async function receiveMailedCode(
  mailUrl: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const earlierCodes = await listMailedCodes(mailUrl, email);
  await requestCode();
  // MailDev acknowledges a message before it lists it.
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const code = (await listMailedCodes(mailUrl, email))[earlierCodes.length];
    if (code !== undefined) {
      return code;
    }
    await new Promise(resolve => setTimeout(resolve, MAIL_POLL_INTERVAL_MS));
  }
  throw new Error(`MailDev at ${mailUrl} received no code for ${email}`);
}

/** Signs in through the real code flow. `login` is `owner`, `business` or an e-mail address. */
export async function signInWithMailedCode(
  { apiUrl, mailUrl }: ServerUrls,
  login: string,
): Promise<{ token: string; user: User }> {
  const email = EMAILS_BY_LOGIN[login] ?? login;
  const api = createClient<paths>({ baseUrl: apiUrl });
  const code = await receiveMailedCode(mailUrl, email, () =>
    api.POST('/auth/request', { body: { email } }),
  );
  const { data, response } = await api.POST('/auth/verify', {
    body: { email, code },
  });
  if (!data) {
    throw new Error(
      `POST /auth/verify returned ${response.status} for ${email}`,
    );
  }
  return data;
}
