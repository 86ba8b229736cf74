import type { Message, Role, Thread } from '@app/domain/threads';
import { i18n } from '@app/i18n';

const t = i18n.getFixedT(null, 'messaging');

/** The name of the side that role is talking to. */
export function getParticipantName(thread: Thread, role: Role): string {
  return role === 'owner'
    ? thread.businessName
    : (thread.ownerName ?? t('customer'));
}

/** Leads with the part that tells role's threads apart, since the end can be truncated. */
export function formatThreadTitle(thread: Thread, role: Role): string {
  const name = getParticipantName(thread, role);
  const itemName = thread.itemSnapshot?.name;
  const parts = role === 'owner' ? [name, itemName] : [itemName, name];
  return parts.filter(Boolean).join(' · ');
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
