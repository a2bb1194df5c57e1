import type { GroupAudio, Recording } from '@/api';

/** Where the API serves an audio file, and its name on the phone. */
export interface AudioFileLocation {
  apiPath: string;
  fileName: string;
}

export function getContentAudioFile({ fileName }: Pick<GroupAudio, 'fileName'>): AudioFileLocation {
  return { apiPath: `/content/audio/${fileName}`, fileName };
}

export function getRecordingFile({
  id,
  fileFormat,
}: Pick<Recording, 'id' | 'fileFormat'>): AudioFileLocation {
  return { apiPath: getRecordingAudioPath(id), fileName: `recording-${id}.${fileFormat}` };
}

export function getRecordingAudioPath(recordingId: string): string {
  return `/recordings/${recordingId}/audio`;
}
