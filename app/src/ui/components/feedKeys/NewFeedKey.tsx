import { t } from '~common/translations';
import { Banner, CopyRow } from '~ui/components';
import { useServices } from '~ui/hooks';
import { Group } from '~ui/layouts';

export function NewFeedKey({ name, secret }: { name: string; secret: string }) {
  const { apiUrl } = useServices();

  return (
    <>
      <Banner
        icon="key-variant"
        fill="warning"
        title={t('feedKeys.made.title')}
        message={t('feedKeys.made.message', { name })}
      />
      <Group>
        <CopyRow label={t('feedKeys.made.key')} value={secret} />
        <CopyRow label={t('feedKeys.made.address')} value={apiUrl} />
      </Group>
    </>
  );
}
