import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

/** A line of explanation directly under a SectionHeader. */
export function SectionIntroduction({ text }: { text: string }) {
  const { tw } = useTheme();
  return (
    <AppText variant="caption" color="muted" style={tw`-mt-2.5`}>
      {text}
    </AppText>
  );
}
