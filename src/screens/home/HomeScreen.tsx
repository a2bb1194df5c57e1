import { useNavigation } from '@react-navigation/native';

import type { Home } from '@/api';
import { ScheduledItemsCard } from '@/components/drills/ScheduledItemsCard';
import { CycleCard } from '@/components/home/CycleCard';
import { CycleIntroduction } from '@/components/home/CycleIntroduction';
import { DiagnosticCard } from '@/components/home/DiagnosticCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { NextActionHero } from '@/components/home/NextActionHero';
import { OpenTasks } from '@/components/home/OpenTasks';
import { RecentFeedback } from '@/components/home/RecentFeedback';
import { TargetBandCard } from '@/components/home/TargetBandCard';
import { ReminderInvitation } from '@/components/notifications/ReminderInvitation';
import { UploadQueueCard } from '@/components/offline/UploadQueueCard';
import { QueryBoundary, Screen, ScreenBody } from '@/components/ui';
import { useUser } from '@/contexts/ServicesContext';
import { useHome } from '@/hooks/useHome';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

export function HomeScreen() {
  const user = useUser();
  const homeQuery = useHome();
  useRefetchOnFocus(homeQuery);

  return (
    <Screen header={<HomeHeader testDate={(homeQuery.data ?? user).testDate} />}>
      <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => (
          <ScreenBody onRefresh={homeQuery.refetch}>
            <NextActionHero home={home} />
            <UploadQueueCard />
            <HomeSections home={home} />
          </ScreenBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function HomeSections({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { bands, cycle, dueItemCount, nextAction, targetBand, tasks } = home;

  if (!bands) {
    return (
      <>
        {nextAction.kind !== 'diagnostic' && (
          <DiagnosticCard isStarted={cycle.diagnosticId !== null} />
        )}
        <CycleIntroduction targetBand={targetBand} />
        <ScheduledItemsCard dueItemCount={dueItemCount} />
        <OpenTasks tasks={tasks} />
        <RecentFeedback />
      </>
    );
  }
  return (
    <>
      <CycleCard cycle={cycle} onPress={() => navigation.navigate('Assessment')} />
      <TargetBandCard
        bands={bands}
        targetBand={targetBand}
        onPress={() => navigation.navigate('Progress')}
      />
      {nextAction.kind !== 'scheduled_items' && <ScheduledItemsCard dueItemCount={dueItemCount} />}
      <OpenTasks tasks={tasks} />
      <RecentFeedback />
      <ReminderInvitation />
    </>
  );
}
