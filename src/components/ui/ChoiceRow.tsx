import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role?: keyof typeof ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role = 'radio', isChecked, ...props }: ChoiceRowProps) {
  const icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<Icon name={icon} size={24} color={isChecked ? 'primary' : 'muted'} />}
      {...props}
    />
  );
}
