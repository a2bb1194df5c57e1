import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  getProgressOptions,
  getReportOptions,
  type Language,
  listReportsInfiniteOptions,
} from '@/api';
import { useI18n } from '@/contexts/I18nContext';
import { CURSOR_PAGINATION } from '@/lib/query-client';

/** While language is loading, offline or failing, data stays in the language that loaded last. */
export function useReport(assessmentId: string, language: Language) {
  const { data, error, isFetching, isPaused, refetch } = useQuery(
    getReportOptions({ path: { assessment_id: assessmentId }, query: { lang: language } }),
  );
  // The library's keepPreviousData drops the previous data when the request fails.
  const [lastReport, setLastReport] = useState(data);
  if (data && data !== lastReport) setLastReport(data);

  const fallbackReport = lastReport?.assessmentId === assessmentId ? lastReport : undefined;
  return { data: data ?? fallbackReport, error, isFetching, isPaused, refetch };
}

/** Returns a student's reports, newest first. A mentor passes studentId. */
export function useReportHistory(studentId?: string) {
  return useInfiniteQuery({
    ...listReportsInfiniteOptions({ query: { studentId } }),
    ...CURSOR_PAGINATION,
  });
}

/** A mentor passes studentId. */
export function useProgress(studentId?: string) {
  const { language } = useI18n();
  return useQuery(getProgressOptions({ query: { studentId, lang: language } }));
}
