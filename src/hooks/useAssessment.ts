import { useMutation, useQuery } from '@tanstack/react-query';

import {
  type Assessment,
  getAssessmentQueryKey,
  getAttemptQueryKey,
  getReportOptions,
  type ItemGroup,
} from '@/api';
import { useI18n } from '@/contexts/I18nContext';
import { useUserServices } from '@/contexts/ServicesContext';
import { getContentAudioFile } from '@/domain/audio-files';
import type { GroupDraft } from '@/domain/group-draft';

export function useAssessment(assessmentId: string) {
  const { assessments } = useUserServices();
  return useQuery({
    queryKey: getAssessmentQueryKey({ path: { assessment_id: assessmentId } }),
    queryFn: () => assessments.fetchAssessment(assessmentId),
  });
}

export function useOpenAssessment() {
  const { assessments, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => assessments.openAssessment(),
    onSuccess(assessment) {
      const queryKey = getAssessmentQueryKey({ path: { assessment_id: assessment.id } });
      queryClient.setQueryData(queryKey, assessment);
      return queryClient.invalidateQueries();
    },
  });
}

/** Downloads the group's audio, and only then starts its timer. */
export function useStartGroup(assessmentId: string, group: ItemGroup) {
  const { assessments, downloads } = useUserServices();
  const start = useMutation({ mutationFn: () => assessments.startGroup(assessmentId, group) });
  const download = useMutation({
    async mutationFn() {
      if (!group.audio) return;
      const { apiPath, fileName } = getContentAudioFile(group.audio);
      await downloads.fetchAudio(apiPath, fileName);
    },
  });

  return {
    // This onSuccess is skipped after unmount, so leaving during the download starts no timer.
    startGroup: () => download.mutate(undefined, { onSuccess: () => start.mutate() }),
    isDownloading: download.isPending && group.audio !== null,
    isPending: download.isPending || start.isPending,
    error: download.error ?? start.error,
  };
}

export function useSubmitAssessment(assessment: Assessment) {
  const { assessments, queryClient } = useUserServices();
  const { language } = useI18n();
  return useMutation({
    mutationFn: () => assessments.submitAssessment(assessment),
    onSuccess(result) {
      // The report is requested ahead of the refetches, and loads while its screen opens.
      if (result?.status === 'scored') {
        const path = { assessment_id: assessment.id };
        void queryClient.prefetchQuery(getReportOptions({ path, query: { lang: language } }));
      }
      void queryClient.invalidateQueries();
    },
  });
}

export function useSupplyMissingAnswer(assessmentId: string, group: ItemGroup) {
  const { assessments, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (draft: GroupDraft) => assessments.supplyMissingAnswer(assessmentId, group, draft),
    onSuccess(attempt) {
      void queryClient.invalidateQueries();
      queryClient.setQueryData(getAttemptQueryKey({ path: { attempt_id: attempt.id } }), attempt);
    },
  });
}
