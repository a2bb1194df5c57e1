import { View } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';

import { AlertText } from './AlertText';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

const DEFAULT_ICONS = {
  muted: 'information-circle',
  primary: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: Action;
}

/** A message inside a screen. Screen readers announce one whose tone is danger. */
export function Notice({
  message,
  tone = 'muted',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps) {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row items-start gap-2.5 rounded-xl p-3 bg-${tone}Tint`}>
      <Icon name={icon} size={18} color={tone} />
      <View style={[tw`flex-1`, action && tw`-mb-2`]}>
        {tone === 'danger' ? (
          <AlertText message={message} />
        ) : (
          <AppText variant="caption">{message}</AppText>
        )}
        {action && <TextButton {...action} color={tone === 'muted' ? 'text' : tone} />}
      </View>
    </View>
  );
}

/** Shows a failed request's message, or nothing when error is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  const { describeError } = useI18n();
  return error ? <Notice tone="danger" message={describeError(error)} /> : null;
}
