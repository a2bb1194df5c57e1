import { useState } from 'react';

import { Calendar, CardList, Chip, ChipRow, IconTile, ListRow, Sheet } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar-dates';
import { useSchoolToday } from '@/hooks/useSchoolDates';

const QUICK_CHOICES = [
  { dayCount: 0, labelKey: 'tasks.form.today' },
  { dayCount: 1, labelKey: 'tasks.form.tomorrow' },
  { dayCount: 3, labelKey: 'tasks.form.inThreeDays' },
  { dayCount: 7, labelKey: 'tasks.form.inOneWeek' },
] as const;

interface DueDateFieldProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps) {
  const { t, formatDate } = useI18n();
  const today = useSchoolToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ChipRow>
        {QUICK_CHOICES.map(({ dayCount, labelKey }) => {
          const date = addCalendarDays(today, dayCount);
          return (
            <Chip
              key={dayCount}
              label={t(labelKey)}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </ChipRow>
      <CardList>
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={formatDate(value, 'full')}
          subtitle={t('tasks.form.dueTime', { weekday: formatDate(value, 'weekday') })}
          onPress={() => setIsSheetOpen(true)}
        />
      </CardList>
      <Sheet isOpen={isSheetOpen} title={t('tasks.form.dueDate')} onClose={closeSheet}>
        <Calendar
          value={value}
          today={today}
          onChange={(date) => {
            onChange(date);
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}
