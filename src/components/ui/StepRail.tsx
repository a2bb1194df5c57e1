import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

const MARKERS = {
  done: { background: 'primary', color: 'onSolid', icon: 'checkmark' },
  current: { background: 'accent', color: 'onAccent', icon: 'play' },
  upcoming: { background: 'track', color: 'muted', icon: null },
} as const;

export interface RailStep {
  key: string;
  status: keyof typeof MARKERS;
  /** Shown while the step is upcoming. */
  icon: IconName;
  /** Screen readers skip the rail, so content must convey the status too. */
  content: ReactNode;
}

export function StepRail({ steps }: { steps: RailStep[] }) {
  const { tw } = useTheme();
  return (
    <View>
      {steps.map(({ key, status, icon, content }, index) => {
        const marker = MARKERS[status];
        const isLast = index === steps.length - 1;
        return (
          <View key={key} style={tw`flex-row gap-3`}>
            <View aria-hidden style={tw`items-center`}>
              <View
                style={tw`size-11 items-center justify-center rounded-full bg-${marker.background}`}
              >
                <Icon name={marker.icon ?? icon} color={marker.color} />
              </View>
              {!isLast && (
                <View style={tw`w-1 flex-1 ${status === 'done' ? 'bg-primary' : 'bg-track'}`} />
              )}
            </View>
            <View style={[tw`flex-1`, !isLast && tw`pb-3.5`]}>{content}</View>
          </View>
        );
      })}
    </View>
  );
}

interface StepCardProps {
  title: string;
  caption: string;
  /** The label of the current step's button. Without it, the whole card is the button. */
  buttonLabel?: string;
  onPress: () => void;
}

/** The content of a step that opens a lesson or a drill. */
export function StepCard({ title, caption, buttonLabel, onPress }: StepCardProps) {
  const { tw } = useTheme();

  return (
    <Card onPress={buttonLabel ? undefined : onPress} style={tw`gap-0.5 p-3.5`}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
      {buttonLabel ? (
        <Button label={buttonLabel} onPress={onPress} style={tw`mt-2.5 min-h-11`} />
      ) : null}
    </Card>
  );
}
