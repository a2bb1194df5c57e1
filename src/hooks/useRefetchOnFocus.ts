import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Refetches a stale query when its screen is shown again. Tabs need it because they stay mounted. */
export function useRefetchOnFocus({
  isStale,
  refetch,
}: Pick<UseQueryResult<unknown, unknown>, 'isStale' | 'refetch'>): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (isStale) void refetch({ cancelRefetch: false });
      }),
    [navigation, isStale, refetch],
  );
}
