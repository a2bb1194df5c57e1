import type { ReactNode } from 'react';

import type { Item, ItemGroup } from '@/api';
import type { PlayOnceOptions } from '@/components/audio/PlayOnceAudio';
import type { GroupDraft } from '@/domain/group-draft';
import type { PlayerStore } from '@/store/player.store';

export interface SubmitOptions {
  label: string;
  isPending?: boolean;
  error?: unknown;
  onSubmit: (draft: GroupDraft) => void;
}

/** Test conditions: a deadline, audio that plays once, and an answer that may stay blank. */
export interface TimingOptions {
  getRemainingSeconds: () => number;
  /** Called at the deadline, after a recording in progress has been saved. */
  onExpire: () => void;
  audio: PlayOnceOptions;
  onRecordingInterruption: (isInterrupted: boolean) => void;
}

export interface PlayerBodyProps {
  group: ItemGroup;
  store: PlayerStore;
  timing?: TimingOptions;
  notice?: ReactNode;
}

export interface AnswerFieldProps {
  item: Item;
  values: string[];
  onChange: (values: string[]) => void;
}

/** Spelling is marked, so the keyboard must not help with it. */
export const UNASSISTED_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;
