import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Credentials } from '@/api';
import { useServices } from '@/contexts/ServicesContext';
import type { SessionState } from '@/services/session.service';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}

export function useSignIn() {
  const { session } = useServices();
  return useMutation({ mutationFn: (credentials: Credentials) => session.signIn(credentials) });
}
