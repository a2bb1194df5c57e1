import { View } from 'react-native';

import { Card, ListSkeleton, Skeleton } from '@/components/ui';
import { SKILLS } from '@/constants/skills';
import { useTheme } from '@/contexts/ThemeContext';

export function ReportSkeleton() {
  const { tw } = useTheme();
  return (
    <>
      <Skeleton style={tw`h-33 rounded-3xl`} />
      <Card style={tw`gap-5`}>
        <Skeleton style={tw`h-5 w-2/5`} />
        {SKILLS.map((skill) => (
          <View key={skill} style={tw`gap-2.5`}>
            <Skeleton style={tw`h-4 w-1/2`} />
            <Skeleton style={tw`h-2`} />
          </View>
        ))}
      </Card>
      <ListSkeleton rowCount={3} />
    </>
  );
}
