import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { formatWhole } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { Stack } from '~ui/layouts';
import { Text } from '~ui/presentation';

/** The server sends a report as it writes it, so its full size is not known until the end. */
export function ReportProgress({ bytes }: { bytes: number }) {
  const words =
    bytes > 0
      ? t('reports.receiving', { kilobytes: formatWhole(Math.ceil(bytes / 1000)) })
      : t('reports.preparing');

  return (
    <Stack gap="s">
      <View>
        <ProgressBar indeterminate aria-label={words} />
      </View>
      <Text variant="detail" tone="muted">
        {words}
      </Text>
    </Stack>
  );
}
