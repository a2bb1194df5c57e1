import { useStore } from 'zustand';

import { useUserServices } from '@/contexts/ServicesContext';
import { selectHasUnsentAnswers } from '@/store/assessment-answers.store';
import { selectHasUnsentMessages } from '@/store/outbox.store';

export function useHasUnsentWork(): boolean {
  const { stores } = useUserServices();
  return [
    useStore(stores.uploadQueue, (state) => state.attempts.length > 0),
    useStore(stores.assessmentAnswers, selectHasUnsentAnswers),
    useStore(stores.lessonCompletions, (state) => state.unsentCompletions.length > 0),
    useStore(stores.outbox, selectHasUnsentMessages),
    useStore(stores.consents, (state) => state.unsentWithdrawalKinds.length > 0),
    useStore(stores.reviewDrafts, (state) => Object.keys(state.unsentDrafts).length > 0),
  ].includes(true);
}
