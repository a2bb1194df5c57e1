import { View } from 'react-native';

import { Card, ListSkeleton, Skeleton } from '@/components/ui';
import { SKILLS } from '@/constants/skills';
import { useTheme } from '@/contexts/ThemeContext';

export function HomeSkeleton() {
  const { tw } = useTheme();
  return (
    <>
      <Skeleton style={tw`h-47 rounded-3xl`} />
      <Card>
        <Skeleton style={tw`h-6 w-1/2`} />
        <Skeleton style={tw`h-2`} />
        <Skeleton style={tw`h-3 w-5/6`} />
      </Card>
      <Card>
        <Skeleton style={tw`h-6 w-3/5`} />
        <View style={tw`flex-row justify-around pb-6`}>
          {SKILLS.map((skill) => (
            <Skeleton key={skill} style={tw`size-14 rounded-full`} />
          ))}
        </View>
      </Card>
      <ListSkeleton rowCount={2} />
    </>
  );
}
