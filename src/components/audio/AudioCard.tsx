import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { AudioFile } from '@/hooks/useAudioFile';
import type { Playback } from '@/services/playback';

export interface AudioCardProps {
  playback: Playback;
  /** Omitted when the source needs no download. */
  file?: AudioFile;
}

/** The frame of a row of playback controls. It shows a failed download or playback. */
export function AudioCard({ playback, file, children }: PropsWithChildren<AudioCardProps>) {
  const { t, describeError } = useI18n();
  const { tw } = useTheme();
  const hasFailed = useStore(playback.status, (status) => status.hasFailed);

  if (file?.error) {
    return (
      <Notice
        tone="danger"
        message={`${t('player.audio.loadFailed')} ${describeError(file.error)}`}
        action={{ label: t('common.retry'), onPress: file.retry }}
      />
    );
  }
  return (
    <Card style={tw`gap-2 p-3`}>
      <View style={tw`flex-row items-center gap-3`}>{children}</View>
      {hasFailed && <Notice tone="danger" message={t('player.audio.playFailed')} />}
    </Card>
  );
}
