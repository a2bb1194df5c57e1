import { Skeleton } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

export function ResultSkeleton() {
  const { tw } = useTheme();
  return (
    <>
      <Skeleton style={tw`h-28`} />
      <Skeleton style={tw`h-11 w-2/3 rounded-full`} />
      <Skeleton style={tw`h-72`} />
    </>
  );
}
