import type { Progress } from '@/api';
import { BandHero } from '@/components/report/BandHero';
import { useI18n } from '@/contexts/I18nContext';
import { formatBand } from '@/domain/bands';
import { joinCaption } from '@/domain/captions';

interface ProgressHeroProps {
  progress: Progress;
  overallBand: number;
}

export function ProgressHero({ progress, overallBand }: ProgressHeroProps) {
  const { t, formatDate } = useI18n();
  const { bandSteps, targetBand, testDate } = progress;
  const caption = testDate
    ? joinCaption(t('common.testDate'), formatDate(testDate, 'long'))
    : t('report.progress.current');
  const [nextStep] = bandSteps;
  const title = nextStep
    ? t('report.progress.nextStep', {
        skill: t(`common.skills.${nextStep.skill}`),
        band: formatBand(nextStep.toBand),
      })
    : t('report.progress.targetReached');

  return (
    <BandHero caption={caption} title={title} overallBand={overallBand} targetBand={targetBand} />
  );
}
