import createClient from 'openapi-fetch';

import type { User } from '@app/domain/records';
import type { paths } from '@app/generated/api';

const EMAILS_BY_LOGIN: Record<string, string> = {
  owner: 'owner@example.com',
  business: 'business@example.com',
};

interface ServerUrls {
  apiUrl: string;
  mailUrl: string;
}

/** Reads the code from the newest message that MailDev holds for `email`. */
export async function readMailedCode(
  mailUrl: string,
  email: string,
): Promise<string> {
  const query = new URLSearchParams({ 'to.address': email });
  const response = await fetch(`${mailUrl}/email?${query}`);
  const messages: { subject: string }[] = await response.json();
  const code = messages
    .flatMap(({ subject }) => subject.match(/\b\d{6}\b/) ?? [])
    .at(-1);
  if (code === undefined) {
    throw new Error(`MailDev at ${mailUrl} holds no code for ${email}`);
  }
  return code;
}

/** Signs in through the real code flow. `login` is `owner`, `business` or an e-mail address. */
export async function signInWithMailedCode(
  { apiUrl, mailUrl }: ServerUrls,
  login: string,
): Promise<{ token: string; user: User }> {
  const email = EMAILS_BY_LOGIN[login] ?? login;
  const api = createClient<paths>({ baseUrl: apiUrl });
  await api.POST('/auth/request', { body: { email } });
  const code = await readMailedCode(mailUrl, email);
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
