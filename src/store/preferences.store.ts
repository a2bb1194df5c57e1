import type { Language } from '@/api';
import { getDeviceLanguage } from '@/lib/device-language';

import type { StoreDefinition } from './persisted-store';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface PreferencesState {
  language: Language;
  hasConfirmedLanguage: boolean;
  appearance: AppearancePreference;
  lastSchoolCode: string;
}

export const preferencesDefinition: StoreDefinition<PreferencesState> = {
  name: 'preferences',
  version: 1,
  initialState: {
    language: getDeviceLanguage(),
    hasConfirmedLanguage: false,
    appearance: 'system',
    lastSchoolCode: '',
  },
};
