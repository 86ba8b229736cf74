/** Every request carries the session token, so a release build must use TLS. */
export function assertHttpsUrl(apiUrl: string): void {
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `FIXFOLIO_API_URL must use https in a release build, got ${apiUrl}`,
    );
  }
}
