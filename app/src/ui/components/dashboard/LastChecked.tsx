import { t } from '~common/translations';
import { useFormatMoment } from '~ui/hooks';
import { Text } from '~ui/presentation';

export function LastChecked({ at, updating }: { at: string | null; updating: boolean }) {
  const formatMoment = useFormatMoment();
  const checked = at
    ? t('dashboard.lastChecked', { time: formatMoment(at) })
    : t('dashboard.notChecked');
  return (
    <Text variant="caption" align="center">
      {updating ? t('dashboard.updating') : checked}
    </Text>
  );
}
