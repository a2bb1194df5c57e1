import type { Report } from '@/api';
import { Notice, SectionHeader, SectionIntroduction } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useUser } from '@/contexts/ServicesContext';
import { joinCaption } from '@/domain/captions';

import { BandHero } from './BandHero';
import { CapNotice } from './CapNotice';
import { CriteriaCard } from './CriteriaCard';
import { EstimateDisclaimer } from './EstimateDisclaimer';
import { ExplanationView } from './ExplanationView';
import { FeedbackLinks } from './FeedbackLinks';
import { MenteeBanner } from './MenteeBanner';
import { NextStepCard } from './NextStepCard';
import { SkillChart } from './SkillChart';
import { WeakPointList } from './WeakPointList';
import { formatReportHeadline } from './report-headline';

export function ReportContent({ report }: { report: Report }) {
  const { t, formatDate } = useI18n();
  const isStudent = useUser().role === 'student';
  const { sections, weakPoints } = report;
  const hasWeakPoints = weakPoints.length > 0;

  return (
    <>
      {!isStudent && <MenteeBanner name={report.student.displayName} />}
      <BandHero
        caption={joinCaption(
          t(`assessment.kinds.${report.kind}`),
          formatDate(report.submittedAt, 'long'),
        )}
        title={formatReportHeadline(t, report.change)}
        overallBand={report.overallBand}
        targetBand={report.targetBand}
      />
      <SkillChart report={report} />
      {sections.map((section) => (
        <CapNotice key={section.skill} section={section} />
      ))}

      {hasWeakPoints ? (
        <SectionHeader title={t('report.weakPoints.title')} />
      ) : (
        <Notice tone="primary" icon="trophy" message={t('report.weakPoints.none')} />
      )}
      <WeakPointList
        weakPoints={weakPoints}
        renderDetails={({ explanation }) => <ExplanationView explanation={explanation} />}
      />

      <FeedbackLinks sections={sections} />

      <SectionHeader title={t('report.allCriteria')} />
      <SectionIntroduction text={t('report.criteriaIntroduction')} />
      {sections.map((section) => (
        <CriteriaCard key={section.skill} section={section} />
      ))}

      {isStudent && <NextStepCard hasWeakPoints={hasWeakPoints} />}
      <EstimateDisclaimer />
    </>
  );
}
