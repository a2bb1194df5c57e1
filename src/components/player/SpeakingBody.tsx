import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { SpeakingTime } from '@/api';
import { Notice, ScreenBody } from '@/components/ui';
import { useUserServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getRecordingFile } from '@/domain/audio-files';
import { useRecorder } from '@/hooks/useRecorder';
import type { FileService } from '@/services/file.service';
import type { Take } from '@/services/recorder';
import type { PlayerStore } from '@/store/player.store';

import { ProductivePrompt } from './ProductivePrompt';
import { RecorderPanel } from './RecorderPanel';
import { TakePanel } from './TakePanel';
import type { PlayerBodyProps } from './player-props';

export function SpeakingBody({
  group,
  store,
  timing,
  notice,
  speakingTime,
}: PlayerBodyProps & { speakingTime: SpeakingTime }) {
  const { tw } = useTheme();
  const { files } = useUserServices();
  const recorder = useRecorder(speakingTime.speakingSeconds, (take) =>
    saveTake(files, store, take),
  );
  const recording = useStore(store, ({ draft }) => draft.recording);
  const isIdle = useStore(recorder.state, ({ phase }) => phase === 'idle');
  const isInterrupted = useStore(recorder.state, (state) => state.isInterrupted);

  useEffect(() => {
    store.setState({ stopRecording: isIdle ? null : recorder.stopTake });
  }, [store, recorder, isIdle]);

  const reportInterruption = useEffectEvent((value: boolean) =>
    timing?.onRecordingInterruption(value),
  );
  useEffect(() => {
    reportInterruption(isInterrupted);
  }, [isInterrupted]);

  return (
    <>
      <ScreenBody contentContainerStyle={tw`pb-3`}>
        {notice}
        <ProductivePrompt group={group} />
        {group.introduction && isIdle ? <Notice icon="bulb" message={group.introduction} /> : null}
      </ScreenBody>
      {recording && isIdle ? (
        <TakePanel recorder={recorder} recording={recording} />
      ) : (
        <RecorderPanel
          recorder={recorder}
          speakingTime={speakingTime}
          isAboveFooter={isIdle && timing !== undefined}
        />
      )}
    </>
  );
}

/** Deletes the previous take only after the draft that names the new one has been persisted. */
async function saveTake(
  files: FileService,
  store: PlayerStore,
  { uri, durationSeconds }: Take,
): Promise<void> {
  const { draft, updateDraft } = store.getState();
  const id = randomUUID();
  const { fileName } = getRecordingFile({ id, fileFormat: 'm4a' });
  await files.importFile(uri, fileName);
  const isPersisted = await updateDraft({ recording: { id, fileName, durationSeconds } });
  if (isPersisted && draft.recording) await files.deleteFile(draft.recording.fileName);
}
