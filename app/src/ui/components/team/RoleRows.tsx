import type { Role } from '@pennyfrost/domain/access';
import { INVITED_ROLES } from '@pennyfrost/domain/schemas';
import { View } from 'react-native';

import { t } from '~common/translations';

import { ListRow } from '../rows';

interface RoleRowsProps {
  value: string;
  onPick: (role: Role) => void;
  /** The other role is being saved. */
  busy?: boolean;
}

export function RoleRows({ value, onPick, busy }: RoleRowsProps) {
  return (
    <View role="radiogroup" aria-label={t('role.label')}>
      {INVITED_ROLES.map((role) => (
        <ListRow
          key={role}
          role="radio"
          aria-checked={role === value}
          icon={role === value ? 'radiobox-marked' : 'radiobox-blank'}
          label={t(`role.${role}`)}
          detail={t(`role.about.${role}`)}
          trailing={null}
          busy={busy && role !== value}
          onPress={() => onPick(role)}
        />
      ))}
    </View>
  );
}
