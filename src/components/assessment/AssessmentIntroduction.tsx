import { StackActions, useNavigation } from '@react-navigation/native';

import type { Cycle } from '@/api';
import {
  AppText,
  Badge,
  Button,
  Card,
  CardList,
  ErrorNotice,
  HeroCard,
  ListRow,
  ScreenBody,
  ScreenFooter,
  SectionHeader,
  SkillTile,
} from '@/components/ui';
import { SKILLS } from '@/constants/skills';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useOpenAssessment } from '@/hooks/useAssessment';

import { FactRow } from './FactRow';

const STATE_ICONS = {
  diagnostic: 'flag',
  locked: 'lock-closed',
  open: 'trending-up',
  due: 'alarm',
} as const;

interface AssessmentIntroductionProps {
  cycle: Cycle;
  onRefresh: () => Promise<unknown>;
}

/** The body of the Assessment screen until the diagnostic or remeasure has been started. */
export function AssessmentIntroduction({ cycle, onRefresh }: AssessmentIntroductionProps) {
  const { t, formatDate } = useI18n();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const opening = useOpenAssessment();
  const state = getIntroductionState(cycle);
  const kind = state === 'diagnostic' ? 'diagnostic' : 'remeasure';
  const date = state === 'locked' ? cycle.remeasureOpensAt : cycle.remeasureDueAt;

  return (
    <>
      <ScreenBody onRefresh={onRefresh}>
        <HeroCard>
          <Badge
            tone="hero"
            icon={STATE_ICONS[state]}
            label={t(`assessment.introduction.${state}.badge`)}
            style={tw`self-start`}
          />
          <AppText role="heading" variant="title" color="onHero">
            {t(`assessment.introduction.${state}.title`, { count: cycle.daysUntilRemeasure ?? 0 })}
          </AppText>
          <AppText color="onHero">
            {t(`assessment.introduction.${state}.message`, {
              date: date ? formatDate(date, 'long') : '',
            })}
          </AppText>
        </HeroCard>
        <SectionHeader title={t('assessment.introduction.coverage')} />
        <CardList>
          {(kind === 'diagnostic' ? SKILLS : cycle.remeasureSkills).map((skill) => (
            <ListRow
              key={skill}
              leading={<SkillTile skill={skill} />}
              title={t(`common.skills.${skill}`)}
              subtitle={t(`assessment.introduction.sections.${skill}`)}
            />
          ))}
        </CardList>
        <SectionHeader title={t('assessment.introduction.rules')} />
        <Card>
          <FactRow icon="timer-outline" text={t('assessment.introduction.timed')} />
          <FactRow icon="calendar-outline" text={t('assessment.introduction.breaks')} />
          <FactRow icon="stats-chart-outline" text={t('assessment.introduction.report')} />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <ErrorNotice error={opening.error} />
        {state === 'locked' ? (
          <Button
            label={t('assessment.introduction.keepPractising')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Drills' }))}
          />
        ) : (
          <Button
            label={t(`assessment.introduction.start.${kind}`)}
            isLoading={opening.isPending}
            onPress={opening.mutate}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function getIntroductionState({ state, isMarkedDue }: Cycle): keyof typeof STATE_ICONS {
  if (state === 'diagnosing') return 'diagnostic';
  if (state === 'practising') return 'locked';
  return isMarkedDue ? 'due' : 'open';
}
