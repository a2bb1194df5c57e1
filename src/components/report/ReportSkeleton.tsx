import { BarChartSkeleton, ListSkeleton, Skeleton } from '@/components/ui';
import { SKILLS } from '@/constants/skills';
import { useTheme } from '@/contexts/ThemeContext';

export function ReportSkeleton() {
  const { tw } = useTheme();
  return (
    <>
      <Skeleton style={tw`h-33 rounded-3xl`} />
      <BarChartSkeleton barCount={SKILLS.length} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
