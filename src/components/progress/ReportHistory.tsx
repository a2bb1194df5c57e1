import { ReportRow } from '@/components/report/ReportRow';
import { Button, CardList, ListSkeleton, Notice, SectionHeader } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import type { useReportHistory } from '@/hooks/useReports';

export function ReportHistory({ query }: { query: ReturnType<typeof useReportHistory> }) {
  const { t, describeError } = useI18n();
  const reports = query.data?.pages.flatMap((page) => page.items);

  return (
    <>
      <SectionHeader title={t('report.progress.reports')} />
      {reports && (
        <CardList>
          {reports.map((report) => (
            <ReportRow key={report.assessmentId} report={report} />
          ))}
        </CardList>
      )}
      {query.isLoading && <ListSkeleton rowCount={2} />}
      {!reports && query.isPaused && <Notice message={t('common.offline.message')} />}
      {query.isError && (
        <Notice
          tone="warning"
          message={describeError(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
