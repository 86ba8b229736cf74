import { type Ref, useState } from 'react';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

import { type ScreenHeaderOptions, useScreenHeader } from './useScreenHeader';
import { useScrollViewProps } from './useScrollViewProps';

interface ListScreenProps<Entry>
  extends
    ScreenHeaderOptions,
    Omit<FlashListProps<Entry>, 'onRefresh' | 'refreshing'> {
  ref?: Ref<FlashListRef<Entry>>;
  /**
   * Enables pull-to-refresh, whose indicator shows until the promise settles.
   * Android remounts the list when this changes to or from undefined.
   */
  onRefresh?: () => Promise<unknown>;
}

export function ListScreen<Entry>({
  title,
  hasLargeTitle,
  headerLeft,
  headerRight,
  onRefresh,
  ...listProps
}: ListScreenProps<Entry>) {
  useScreenHeader({ title, hasLargeTitle, headerLeft, headerRight });
  const scrollViewProps = useScrollViewProps();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <FlashList
      keyboardDismissMode="on-drag"
      // By default FlashList would keep a row inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh && handleRefresh}
      {...scrollViewProps}
      {...listProps}
    />
  );
}
