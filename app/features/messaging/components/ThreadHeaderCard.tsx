import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useItem } from '@app/data/inventory';
import { useRole } from '@app/data/messaging';
import type { ItemSnapshot, Thread } from '@app/domain/threads';
import { spacing } from '@app/theme';
import { Button, Card, RowContainer } from '@app/ui';

import { SharedContactRows } from './SharedContactRows';
import { SnapshotRows } from './SnapshotRows';
import { SnapshotSummary } from './SnapshotSummary';

interface ThreadHeaderCardProps {
  thread: Thread;
  snapshot: ItemSnapshot;
}

export function ThreadHeaderCard({ thread, snapshot }: ThreadHeaderCardProps) {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const role = useRole();
  const item = useItem(thread.itemId);
  const [shouldExpand, setShouldExpand] = useState(role === 'business');
  // The expanded card and the keyboard together would hide the messages.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isExpanded = shouldExpand && !isKeyboardVisible;

  const handleToggle = () => {
    Keyboard.dismiss();
    setShouldExpand(!isExpanded);
  };

  const handleLogRepair = (itemId: string) =>
    navigation.navigate('RepairForm', {
      itemId,
      business: { id: thread.businessId, name: thread.businessName },
    });

  return (
    <Card>
      <RowContainer style={styles.row}>
        <SnapshotSummary
          snapshot={snapshot}
          isExpanded={isExpanded}
          onPress={handleToggle}
        />
        {item && (
          <Button
            variant="tinted"
            size="small"
            label={t('thread.logRepair')}
            onPress={() => handleLogRepair(item.id)}
          />
        )}
      </RowContainer>
      {isExpanded && (
        <>
          <SnapshotRows snapshot={snapshot} />
          <SharedContactRows thread={thread} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
