interface MailFields {
  subject?: string;
  body?: string;
}

export function buildMailUrl(email: string, fields: MailFields = {}): string {
  // An unescaped ? or & in the local part would start the header fields.
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  // `URLSearchParams` encodes a space as +, which mail apps show literally.
  const query = Object.entries(fields)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return query ? `mailto:${recipient}?${query}` : `mailto:${recipient}`;
}
