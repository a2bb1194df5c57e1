import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, Sheet, Touchable } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { setTimeOfDay, type TimeOfDay } from '@/domain/reminders';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 10, 20, 30, 40, 50];

interface TimeSheetProps {
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onClose: () => void;
}

export function TimeSheet({ initialTime, onSave, onClose }: TimeSheetProps) {
  const { t, formatDate } = useI18n();
  const { tw } = useTheme();
  const [time, setTime] = useState(initialTime);
  const saveTime = () => {
    onSave(time);
    onClose();
  };

  return (
    <Sheet isOpen title={t('notifications.time.title')} onClose={onClose}>
      <AppText variant="display" color="primary" style={tw`text-center`}>
        {formatDate(setTimeOfDay(new Date(), time), 'time')}
      </AppText>
      <NumberGrid
        label={t('notifications.time.hour')}
        values={HOURS}
        selectedValue={time.hour}
        onSelect={(hour) => setTime({ ...time, hour })}
      />
      <NumberGrid
        label={t('notifications.time.minute')}
        values={MINUTES}
        selectedValue={time.minute}
        onSelect={(minute) => setTime({ ...time, minute })}
      />
      <Button label={t('common.save')} onPress={saveTime} />
    </Sheet>
  );
}

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

function NumberGrid({ label, values, selectedValue, onSelect }: NumberGridProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="captionStrong" color="muted">
        {label}
      </AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={tw`flex-row flex-wrap justify-center rounded-xl bg-background`}
      >
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[
              tw`min-h-11 w-[16.6%] items-center justify-center rounded-xl`,
              value === selectedValue && tw`bg-selected`,
            ]}
          >
            <AppText variant="bodyStrong" color={value === selectedValue ? 'onSolid' : 'text'}>
              {String(value).padStart(2, '0')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
