import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { Screen } from '@/components/ui';
import { findProductiveItem, type GroupDraft } from '@/domain/group-draft';
import { createPlayerStore, type DraftListener } from '@/store/player.store';

import { EssayBody } from './EssayBody';
import { KeyedBody } from './KeyedBody';
import { LeaveGuard } from './LeaveGuard';
import { PlayerFooter } from './PlayerFooter';
import { PlayerHeader } from './PlayerHeader';
import { SpeakingBody } from './SpeakingBody';
import type { PlayerBodyProps, SubmitOptions } from './player-props';

interface ItemGroupPlayerProps extends Omit<PlayerBodyProps, 'store'> {
  title: string;
  /** Read on the first render only. */
  initialDraft: GroupDraft;
  /** Persists each change. A rejection is shown as a failed save. */
  onChange: DraftListener;
  onClose: () => void;
  submit: SubmitOptions;
}

/** The whole screen on which a student answers one item group. Its key must change with group. */
export function ItemGroupPlayer({
  title,
  initialDraft,
  onChange,
  onClose,
  submit,
  ...bodyProps
}: ItemGroupPlayerProps) {
  const { group, timing } = bodyProps;
  const isTimed = timing !== undefined;
  const [store] = useState(() => createPlayerStore(initialDraft, onChange));
  useEffect(() => store.setState({ onChange }), [store, onChange]);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      header={
        <PlayerHeader title={title} group={group} store={store} timing={timing} onClose={onClose} />
      }
    >
      <PlayerBody {...bodyProps} store={store} />
      <PlayerFooter group={group} store={store} submit={submit} isTimed={isTimed} />
      <LeaveGuard store={store} isTimed={isTimed} />
    </Screen>
  );
}

function PlayerBody(props: PlayerBodyProps) {
  const item = findProductiveItem(props.group);
  if (!item) return <KeyedBody {...props} />;
  if (item.speakingTime) return <SpeakingBody {...props} speakingTime={item.speakingTime} />;
  return <EssayBody {...props} minWordCount={item.minWordCount ?? 1} />;
}
