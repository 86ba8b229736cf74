import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@app/components/network';
import { getParticipantName, useRole, useThread } from '@app/data/messaging';
import type { ScreenProps } from '@app/routes';
import { useScreenHeader } from '@app/ui';

import { Conversation } from '../components/Conversation';
import { PlaceholderBubbles } from '../components/PlaceholderBubbles';
import { ThreadMenuButton } from '../components/ThreadMenuButton';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation('messaging');
  const role = useRole();
  const { thread, isPending, query } = useThread(route.params.threadId);

  useScreenHeader({
    title: thread ? getParticipantName(thread, role) : t('thread.title'),
    headerRight: thread && (
      <ThreadMenuButton thread={thread} isPending={isPending} />
    ),
  });

  return thread ? (
    <Conversation thread={thread} />
  ) : (
    <QueryPlaceholder query={query} loadingContent={<PlaceholderBubbles />} />
  );
}
