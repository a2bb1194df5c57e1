import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Logo } from './Logo';
import { ProgressBar } from './ProgressBar';

export function HeroGradient(props: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      {...props}
    />
  );
}

/** A screen's one green card. Text on it uses the onHero colour. */
export function HeroCard({
  hasWatermark = true,
  children,
}: PropsWithChildren<{ hasWatermark?: boolean }>) {
  const { tw, colors } = useTheme();
  return (
    <View style={[tw`rounded-3xl`, { boxShadow: `0 8px 16px ${colors.heroShadow}` }]}>
      <HeroGradient style={tw`gap-3 overflow-hidden rounded-3xl p-5`}>
        {hasWatermark && (
          <View style={tw`absolute right-3 top-4 opacity-10`}>
            <Logo size={104} dotColor="onHero" />
          </View>
        )}
        {children}
      </HeroGradient>
    </View>
  );
}

interface ProgressHeroCardProps {
  overline: string;
  title: string;
  /** From 0 to 1. caption must state it too. */
  progress: number;
  caption: string;
}

export function ProgressHeroCard({ overline, title, progress, caption }: ProgressHeroCardProps) {
  return (
    <HeroCard>
      <View>
        <AppText variant="caption" color="onHero">
          {overline}
        </AppText>
        <AppText role="heading" variant="title" color="onHero">
          {title}
        </AppText>
      </View>
      <ProgressBar progress={progress} color="accent" trackColor="heroTrack" />
      <AppText variant="caption" color="onHero">
        {caption}
      </AppText>
    </HeroCard>
  );
}
