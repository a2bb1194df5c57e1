import type { Recording } from '@/api';
import { AudioPlayer } from '@/components/audio/AudioPlayer';
import { listAudioAnnotations } from '@/domain/annotations';
import type { FeedbackDetail } from '@/hooks/useFeedback';
import { useRecordingPlayer } from '@/hooks/useRecordingPlayer';

import { AnnotationCard } from './AnnotationCard';
import { SpeechAnalysisCard } from './SpeechAnalysisCard';
import { TimestampButton } from './TimestampButton';

/** The player, and everything that seeks it. */
export function RecordingFeedback({
  attempt,
  feedback,
  recording,
}: FeedbackDetail & { recording: Recording }) {
  const playerProps = useRecordingPlayer(recording);
  const { playback } = playerProps;

  return (
    <>
      <AudioPlayer {...playerProps} />
      {listAudioAnnotations(attempt.rating?.annotations ?? []).map((annotation, index) => (
        <AnnotationCard
          key={index}
          annotation={{ ...annotation, source: 'mentor' }}
          drillId={feedback.drillIdByCriterion[annotation.criterion]}
          leading={<TimestampButton seconds={annotation.audioSeconds} playback={playback} />}
        />
      ))}
      {feedback.recordingAnalysis && (
        <SpeechAnalysisCard analysis={feedback.recordingAnalysis} playback={playback} />
      )}
    </>
  );
}
