import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { PreferencesState } from '@/store/preferences.store';

/** Returns one device preference and its setter. */
export function usePreference<Name extends keyof PreferencesState>(name: Name) {
  const { preferences } = useServices();
  const value = useStore(preferences, (state) => state[name]);
  const setValue = (newValue: PreferencesState[Name]) => {
    preferences.setState({ [name]: newValue });
  };
  return [value, setValue] as const;
}
