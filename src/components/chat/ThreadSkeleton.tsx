import { View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

export function ThreadSkeleton() {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3 py-3`}>
      <Skeleton style={tw`h-16 w-3/4`} />
      <Skeleton style={tw`h-10 w-3/5 self-end`} />
      <Skeleton style={tw`h-10 w-1/2`} />
    </View>
  );
}
