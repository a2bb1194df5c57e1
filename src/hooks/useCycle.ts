import { useQuery } from '@tanstack/react-query';

import { getCurrentCycleOptions } from '@/api';

export function useCycle() {
  return useQuery(getCurrentCycleOptions());
}
