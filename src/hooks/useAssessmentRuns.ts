import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useUserServices } from '@/contexts/ServicesContext';
import type { LocalRun } from '@/domain/local-run';

const EXPIRY_CHECK_INTERVAL_MS = 1_000;

/**
 * Returns the unfinished assessment's runs, and ends each at its deadline. Both pause while
 * another screen covers this one, so that typing there re-renders nothing here.
 */
export function useAssessmentRuns(): Record<string, LocalRun> {
  const { assessments, stores } = useUserServices();
  const store = stores.assessmentAnswers;

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => assessments.runs.endExpiredRuns(), EXPIRY_CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [assessments]),
  );
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => store.getState().runs);
}

function skipSubscription(): () => void {
  return () => {};
}
