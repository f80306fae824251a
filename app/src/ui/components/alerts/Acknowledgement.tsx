import type { Alert } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useFormatMoment } from '~ui/hooks';
import { Divider, IconText, Text } from '~ui/presentation';

export function Acknowledgement({ by, at, note }: NonNullable<Alert['acknowledgement']>) {
  const time = useFormatMoment()(at);
  return (
    <>
      <Divider />
      <Text variant="detail">{note}</Text>
      <IconText
        icon="account-check-outline"
        text={t('alerts.acknowledge.by', { by: by ?? t('alerts.acknowledge.formerMember'), time })}
      />
    </>
  );
}
