import { useQuery } from '@tanstack/react-query';

import { listChannelsOptions } from '@/api';
import { sortChannels } from '@/domain/channels';

export function useChannels() {
  // A new pairing sends no event, so every screen that opens checks for one.
  return useQuery({ ...listChannelsOptions(), refetchOnMount: 'always', select: sortChannels });
}
