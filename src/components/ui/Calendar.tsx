import { useState } from 'react';
import { View } from 'react-native';

import type { Language } from '@/api';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import {
  buildMonthGrid,
  type CalendarCell,
  type CalendarDate,
  getMonthStart,
} from '@/domain/calendar-dates';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const SUNDAY_FIRST_LANGUAGES: Language[] = ['ja', 'ko'];

interface CalendarProps {
  value: CalendarDate | null;
  /** The first date that can be chosen. */
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** A month grid for choosing an upcoming date. */
export function Calendar(props: CalendarProps) {
  const { value, today } = props;
  const { t, language, formatDate } = useI18n();
  const { tw } = useTheme();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(value && value > today ? value : today),
  );
  const weeks = buildMonthGrid(monthStart, SUNDAY_FIRST_LANGUAGES.includes(language) ? 0 : 1);

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-2`}>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          isDisabled={monthStart <= today}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText aria-live="polite" variant="subheading" style={tw`flex-1 text-center`}>
          {formatDate(monthStart, 'month')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      {/* The negative margin keeps seven 44-point targets on a 320-point phone. */}
      <View style={tw`-mx-3.5`}>
        <View aria-hidden style={tw`flex-row py-1.5`}>
          {weeks[0]?.map(({ date }) => (
            <AppText key={date} variant="label" color="muted" style={tw`flex-1 text-center`}>
              {formatDate(date, 'weekdayInitial')}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={tw`h-11 flex-row`}>
            {week.map((cell) => (
              <CalendarDay key={cell.date} {...cell} {...props} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function CalendarDay({ date, dayOfMonth, value, today, onChange }: CalendarCell & CalendarProps) {
  const { formatDate } = useI18n();
  const { tw } = useTheme();
  if (dayOfMonth === null) return <View style={tw`flex-1`} />;

  return (
    <Touchable
      role="radio"
      aria-checked={date === value}
      aria-label={`${formatDate(date, 'weekday')}, ${formatDate(date, 'full')}`}
      disabled={date < today}
      onPress={() => onChange(date)}
      style={[tw`flex-1 items-center justify-center`, date < today && tw`opacity-30`]}
    >
      <View
        style={[
          tw`size-10 items-center justify-center rounded-full border border-transparent`,
          date === today && tw`border-primary`,
          date === value && tw`bg-primary`,
        ]}
      >
        <AppText
          variant="bodyStrong"
          color={date === value ? 'onSolid' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {dayOfMonth}
        </AppText>
      </View>
    </Touchable>
  );
}
