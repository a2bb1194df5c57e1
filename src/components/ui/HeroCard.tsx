import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Logo } from './Logo';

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
  const { tw } = useTheme();
  return (
    <View style={[tw`rounded-3xl`, { boxShadow: '0 8px 16px rgba(20, 83, 45, 0.16)' }]}>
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
