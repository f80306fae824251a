import { Icon } from '~ui/presentation';

import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'detail' | 'icon' | 'busy'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={46}
          tone={value ? 'info' : 'muted'}
        />
      }
    />
  );
}
