import { useQuery } from '@tanstack/react-query';

import { getHomeOptions } from '@/api';

export function useHome() {
  return useQuery(getHomeOptions());
}
