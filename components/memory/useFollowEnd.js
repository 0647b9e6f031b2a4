import { useRef } from 'react';

/**
 * After `followEnd()`, keeps a ScrollView at its end as the keyboard shrinks it or its content
 * grows, until the user drags it. Spread `scrollViewProps` on the ScrollView.
 */
export function useFollowEnd(scrollViewRef) {
  const isFollowingRef = useRef(false);

  function scrollIfFollowing() {
    if (isFollowingRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return {
    followEnd() {
      isFollowingRef.current = true;
    },
    scrollViewProps: {
      onLayout: scrollIfFollowing,
      onContentSizeChange: scrollIfFollowing,
      onScrollBeginDrag() {
        isFollowingRef.current = false;
      },
    },
  };
}
