import { ActivityIndicator } from 'react-native';

import { t } from '~common/translations';

import { useInk } from './Surface';

export function Spinner({ size = 'small' }: { size?: 'small' | 'large' }) {
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={useInk('info')} />;
}
