import { useState } from 'react';

import {
  CardList,
  ErrorNotice,
  IconTile,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { setTimeOfDay } from '@/domain/reminders';
import { useReminders } from '@/hooks/useNotificationSettings';

import { PermissionNotice } from './PermissionNotice';
import { TimeSheet } from './TimeSheet';

const REMINDER_ROWS = [
  { kind: 'task', icon: 'calendar', tone: 'reading' },
  { kind: 'remeasure', icon: 'trending-up', tone: 'primary' },
  { kind: 'daily', icon: 'barbell', tone: 'writing' },
] as const;

export function ReminderSettingsSection() {
  const { t, formatDate } = useI18n();
  const reminders = useReminders();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  return (
    <>
      <PermissionNotice permission={reminders.permission} onAccept={reminders.acceptInvitation} />
      <SectionHeader title={t('notifications.reminders')} />
      <CardList>
        {REMINDER_ROWS.map(({ kind, icon, tone }) => (
          <SwitchRow
            key={kind}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`notifications.settings.${kind}.title`)}
            subtitle={t(`notifications.settings.${kind}.description`)}
            isOn={reminders.enabledKinds[kind]}
            onChange={(isOn) => reminders.setEnabledKinds({ [kind]: isOn })}
          />
        ))}
        {reminders.enabledKinds.daily && (
          <ListRow
            leading={<IconTile icon="alarm" tone="writing" />}
            title={t('notifications.time.title')}
            subtitle={formatDate(setTimeOfDay(new Date(), reminders.dailyTime), 'time')}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
      </CardList>
      <ErrorNotice error={reminders.error} />
      {isTimeSheetOpen && (
        <TimeSheet
          initialTime={reminders.dailyTime}
          onSave={reminders.setDailyTime}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
