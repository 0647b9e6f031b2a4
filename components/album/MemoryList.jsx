import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/device';
import { SPACING, useTheme } from '../../utils/theme';
import ErrorState from '../ErrorState';
import RetryNotice from '../RetryNotice';
import { usePullToRefresh } from './usePullToRefresh';

const PREFETCH_SCREEN_COUNT = 1.5;
const TOP_THRESHOLD = 40;

const getRowId = (row) => row.id;
const getRowKind = (row) => row.kind;

/**
 * A FlashList over `list`, a result of useMemoryPages, that loads pages in both directions. Without
 * rows it shows `skeleton`, `emptyState` or the error. `bottomInset` is covered by other views.
 */
export default function MemoryList({
  list,
  rows = list.memories,
  skeleton,
  emptyState,
  bottomInset = 0,
  onRefresh = list.refetch,
  onScroll,
  ...listProps
}) {
  const { colors } = useTheme();
  const isOnline = useSelector(selectIsOnline);
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef(null);
  const isAtTopRef = useRef(true);

  function handleScroll(event) {
    isAtTopRef.current = !list.hasPreviousPage && event.nativeEvent.contentOffset.y < TOP_THRESHOLD;
    onScroll?.(event);
  }

  // FlashList holds the visible rows still, which would hide a new first row from a reader at the top.
  const firstRowId = rows[0]?.id;
  useEffect(() => {
    if (!isAtTopRef.current) return undefined;
    const frameId = requestAnimationFrame(() => listRef.current?.scrollToTop());
    return () => cancelAnimationFrame(frameId);
  }, [firstRowId]);

  function renderPlaceholder() {
    if (list.isLoaded) return emptyState;
    return list.error ? <ErrorState error={list.error} onRetry={list.refetch} /> : skeleton;
  }

  return (
    <View style={styles.frame}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowKind}
        onScroll={handleScroll}
        onStartReached={list.loadPreviousPage}
        onStartReachedThreshold={PREFETCH_SCREEN_COUNT}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <View style={[styles.footer, { marginBottom: bottomInset }]}>
            {list.isFetchingNextPage && (
              <ActivityIndicator aria-label="Loading more memories" color={colors.textSecondary} />
            )}
          </View>
        }
        {...refreshProps}
        {...listProps}
      />
      {list.isLoaded && list.error && (
        <RetryNotice
          isFloating
          title={isOnline ? "Some memories didn't load" : "You're offline"}
          onRetry={list.retryRequest}
          style={[styles.notice, { bottom: bottomInset + SPACING.sm }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: { height: 64, justifyContent: 'center' },
  notice: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
});
