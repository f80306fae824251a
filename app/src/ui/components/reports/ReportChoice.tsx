import { View } from 'react-native';

import { REPORTS, type Report } from '@pennyfrost/domain/reports';

import { t } from '~common/translations';
import { ListRow, useFormField } from '~ui/components';
import { Group } from '~ui/layouts';
import { Icon } from '~ui/presentation';

const looks = {
  'temperature.pdf': { key: 'temperaturePdf', icon: 'file-document-outline' },
  'temperature.csv': { key: 'temperatureCsv', icon: 'table-large' },
  'costs.csv': { key: 'costsCsv', icon: 'currency-gbp' },
} as const;

export function ReportChoice() {
  const { value, change } = useFormField<Report>('report');

  return (
    <Group title={t('reports.which')}>
      <View role="radiogroup" aria-label={t('reports.which')}>
        {REPORTS.map((report) => {
          const { key, icon } = looks[report];
          const isChosen = report === value;
          return (
            <ListRow
              key={report}
              role="radio"
              aria-checked={isChosen}
              icon={icon}
              label={t(`reports.kinds.${key}.label`)}
              detail={t(`reports.kinds.${key}.detail`)}
              trailing={
                <Icon
                  name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                  tone={isChosen ? 'info' : 'muted'}
                />
              }
              onPress={() => change(report)}
            />
          );
        })}
      </View>
    </Group>
  );
}
