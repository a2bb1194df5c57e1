import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { type Consent, listConsentsQueryKey, type Skill } from '@/api';
import { useUserServices } from '@/contexts/ServicesContext';
import { findSkillConsent } from '@/domain/consents';

/** Refreshes the consents. data comes from the store, so it includes unsent withdrawals. */
export function useConsents() {
  const { consents: consentService, stores } = useUserServices();
  const { consents, unsentWithdrawalKinds } = useStore(stores.consents);
  const { error, isPaused, refetch } = useQuery({
    queryKey: listConsentsQueryKey(),
    queryFn: () => consentService.refreshConsents(),
    staleTime: 0,
  });
  const data = consents.length > 0 ? consents : undefined;
  return { query: { data, error, isPaused, refetch }, unsentWithdrawalKinds };
}

/** Returns the stored consent for skill, without a request. */
export function useSkillConsent(skill: Skill): Consent | undefined {
  const { stores } = useUserServices();
  return useStore(stores.consents, ({ consents }) => findSkillConsent(consents, skill));
}

export function useUpdateConsent(consent: Consent) {
  const { consents } = useUserServices();
  return useMutation({
    mutationFn: (isGranted: boolean) =>
      isGranted ? consents.grantConsent(consent.kind) : consents.withdrawConsent(consent),
  });
}
