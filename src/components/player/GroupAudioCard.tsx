import { View } from 'react-native';

import type { GroupAudio } from '@/api';
import { AudioPlayer } from '@/components/audio/AudioPlayer';
import { PlayOnceAudio, type PlayOnceOptions } from '@/components/audio/PlayOnceAudio';
import { useTheme } from '@/contexts/ThemeContext';
import { getContentAudioFile } from '@/domain/audio-files';
import { useAudioFile } from '@/hooks/useAudioFile';
import { usePlayback } from '@/hooks/usePlayback';

interface GroupAudioCardProps {
  audio: GroupAudio;
  playOnce?: PlayOnceOptions;
}

export function GroupAudioCard({ audio, playOnce }: GroupAudioCardProps) {
  const { tw } = useTheme();
  const file = useAudioFile(getContentAudioFile(audio));
  const playback = usePlayback(file.uri);
  const audioProps = { playback, file, durationSeconds: audio.durationSeconds };
  return (
    <View style={tw`px-5 pb-3`}>
      {playOnce ? <PlayOnceAudio {...audioProps} {...playOnce} /> : <AudioPlayer {...audioProps} />}
    </View>
  );
}
