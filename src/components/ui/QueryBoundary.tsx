import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { isRetryableError } from '@/lib/request-error';

import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { ScreenBody } from './ScreenBody';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isPaused'> & {
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh, and otherwise its loading, offline or error state. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  const { t, describeError } = useI18n();
  const { tw } = useTheme();
  const { data, error, isPaused } = query;
  const retryAction = { label: t('common.retry'), onPress: query.refetch };
  // A refusal, such as a 404 after a mentor's access ends, hides the cached data too.
  const isRefused = error !== null && !isRetryableError(error);

  if (data !== undefined && !isRefused) {
    return (
      <>
        {error !== null && !isPaused && (
          <View style={tw`px-5 pb-3`}>
            <Notice tone="warning" message={t('common.refreshFailed')} action={retryAction} />
          </View>
        )}
        {children(data)}
      </>
    );
  }
  if (isPaused) {
    return (
      <ScreenBody>
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={t('common.offline.title')}
          message={t('common.offline.message')}
        />
      </ScreenBody>
    );
  }
  if (error !== null) {
    return (
      <ScreenBody>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('common.loadFailed')}
          message={describeError(error)}
          action={retryAction}
        />
      </ScreenBody>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={tw`flex-1 gap-3.5 overflow-hidden px-5`}
    >
      {skeleton}
    </View>
  );
}
