import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useUserServices } from '@/contexts/ServicesContext';
import type { ReminderSettings, TimeOfDay } from '@/domain/reminders';

/** Returns a student's reminder settings, the phone's permission, and the actions on them. */
export function useReminders() {
  const { reminders, stores } = useUserServices();
  const settings = useStore(stores.reminders);
  const permission = useStore(reminders.store, (state) => state.permission);
  const { mutate: setEnabledKinds, error } = useMutation({
    mutationFn: (changes: Partial<ReminderSettings['enabledKinds']>) =>
      reminders.setEnabledKinds(changes),
  });

  return {
    ...settings,
    permission,
    error,
    setEnabledKinds,
    setDailyTime: (dailyTime: TimeOfDay) => stores.reminders.setState({ dailyTime }),
    acceptInvitation: () => setEnabledKinds({ task: true, remeasure: true }),
    dismissInvitation: () => stores.reminders.setState({ isInvitationClosed: true }),
  };
}

export function useSetMailEnabled() {
  const { profile } = useUserServices();
  return useMutation({ mutationFn: (isEnabled: boolean) => profile.setMailEnabled(isEnabled) });
}
