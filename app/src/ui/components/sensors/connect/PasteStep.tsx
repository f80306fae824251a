import { feedPath, type FeedSource } from '@pennyfrost/domain/sensors';

import { t } from '~common/translations';
import { CopyRow, ListRow } from '~ui/components';
import { useServices } from '~ui/hooks';
import { Group } from '~ui/layouts';

interface PasteStepProps {
  source: FeedSource;
  feedKey: string | undefined;
}

function settingsFor({ source, feedKey }: PasteStepProps, serverUrl: string) {
  if (source === 'mqtt') return { SERVER_URL: serverUrl, FEED_KEY: feedKey };
  const address = { [t('connect.field.address')]: serverUrl + feedPath(source) };
  return source === 'monnit'
    ? {
        ...address,
        [t('connect.field.user')]: 'pennyfrost',
        [t('connect.field.password')]: feedKey,
      }
    : {
        ...address,
        [t('connect.field.headerName')]: 'Authorization',
        [t('connect.field.headerValue')]: feedKey && `Bearer ${feedKey}`,
      };
}

export function PasteStep(props: PasteStepProps) {
  const settings = settingsFor(props, useServices().apiUrl);
  return (
    <Group title={t('connect.stepPaste')} footer={t(`connect.sources.${props.source}.how`)}>
      {Object.entries(settings).map(([label, value]) =>
        value ? (
          <CopyRow key={label} label={label} value={value} />
        ) : (
          <ListRow key={label} label={label} detail={t('connect.needsKey')} />
        ),
      )}
    </Group>
  );
}
