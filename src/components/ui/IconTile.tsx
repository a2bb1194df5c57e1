import { View } from 'react-native';

import type { Skill } from '@/api';
import { SKILL_STYLES } from '@/constants/skills';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const { tw } = useTheme();
  return (
    <View style={tw`size-11 items-center justify-center rounded-xl bg-${tone}Tint`}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

export function SkillTile({ skill }: { skill: Skill }) {
  return <IconTile {...SKILL_STYLES[skill]} />;
}
