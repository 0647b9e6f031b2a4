import { router, useSegments } from 'expo-router';
import { useCallback } from 'react';

const SHEET_SEGMENTS = ['[iso2]', 'notification-prompt'];

/**
 * Returns a function that navigates from whichever screen is open. It replaces an open sheet,
 * because iOS presents a screen that is pushed over a modal as another modal.
 */
export function useOpenRoute() {
  const isSheetOpen = SHEET_SEGMENTS.includes(useSegments().at(-1));
  return useCallback(
    (href) => (isSheetOpen ? router.replace(href) : router.navigate(href)),
    [isSheetOpen],
  );
}
