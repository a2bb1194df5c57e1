import type { Skill } from '@/api';

export const SKILLS: Skill[] = ['L', 'R', 'W', 'S'];

export const SKILL_STYLES = {
  L: { tone: 'listening', icon: 'headset' },
  R: { tone: 'reading', icon: 'book' },
  W: { tone: 'writing', icon: 'create' },
  S: { tone: 'speaking', icon: 'mic' },
} as const;
