import { truncateText } from '@app/domain/text';
import type { Message, Role, Thread } from '@app/domain/threads';
import { i18n } from '@app/i18n';

const MAX_TITLE_PART_LENGTH = 30;

const t = i18n.getFixedT(null, 'messaging');

/** The name of the other participant in `thread`, as seen by `role`. */
export function getParticipantName(thread: Thread, role: Role): string {
  return role === 'owner'
    ? thread.businessName
    : (thread.ownerName ?? t('customer'));
}

function abbreviateTitlePart(text: string): string {
  const prefix = truncateText(text, MAX_TITLE_PART_LENGTH);
  return prefix === text ? text : `${prefix.trimEnd()}…`;
}

/** An owner sees the business first, and a business the item. Neither part can displace the other. */
export function formatThreadTitle(thread: Thread, role: Role): string {
  const name = getParticipantName(thread, role);
  const itemName = thread.itemSnapshot?.name ?? '';
  const parts = role === 'owner' ? [name, itemName] : [itemName, name];
  return parts.filter(Boolean).map(abbreviateTitlePart).join(' · ');
}

export function formatMessagePreview({
  body,
  photoIds,
  isErased,
}: Pick<Message, 'body' | 'photoIds'> & { isErased?: boolean }): string {
  if (isErased) {
    return t('messageErased');
  }
  return (
    body.replace(/\s+/g, ' ') || t('photoCount', { count: photoIds.length })
  );
}
