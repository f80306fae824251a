import type { ApplianceUsage, SiteUsage } from '@pennyfrost/domain/api';
import { formatPounds } from '@pennyfrost/domain/format';
import { StyleSheet, View } from 'react-native';

import { space } from '~common/theme';
import { t } from '~common/translations';
import { Pill } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Panel, Row, Stack, useLayout } from '~ui/layouts';
import { MeterBar, Text, Touchable } from '~ui/presentation';

import { describeEnergy, type Energy } from '../costs';

type Spend = Pick<ApplianceUsage, 'kwh' | 'costPence'>;
type RankProps = Spend & Energy & { name: string; dearest: number };

const sizeOf = ({ costPence, kwh }: Spend) => costPence ?? kwh ?? 0;

function Rank({ name, dearest, ...spend }: RankProps) {
  const { kwh, costPence } = spend;
  const quiet = (text: string) => (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );
  const cost =
    costPence === null ? (
      quiet(t('common.setTariff'))
    ) : (
      <Text variant="heading">{formatPounds(costPence)}</Text>
    );

  return (
    <Stack gap="xs" style={styles.rank}>
      <Row justify="flex-end" wrap style={styles.line}>
        <Text numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Row gap="m">
          {quiet(describeEnergy(spend))}
          {kwh !== null && cost}
        </Row>
      </Row>
      <MeterBar share={dearest ? sizeOf(spend) / dearest : 0} />
    </Stack>
  );
}

export function CostRanking({ usage: { appliances, removedAppliances } }: { usage: SiteUsage }) {
  const go = useGo();
  const shown = appliances.slice(0, useLayout().isTablet ? 10 : 5);
  const dearest = Math.max(...shown.map(sizeOf), removedAppliances ? sizeOf(removedAppliances) : 0);

  return (
    <Panel title={t('dashboard.ranking.title')} gap="xs">
      <View role="list" aria-label={t('dashboard.ranking.title')}>
        {shown.map((appliance) => (
          <View key={appliance.id} role="listitem">
            <Touchable onPress={() => go.to('ApplianceDetail', { applianceId: appliance.id })}>
              <Rank {...appliance} dearest={dearest} />
            </Touchable>
          </View>
        ))}
      </View>
      {removedAppliances && (
        <Rank {...removedAppliances} name={t('dashboard.ranking.removed')} dearest={dearest} />
      )}
      {appliances.length > shown.length && (
        <Pill
          kind="text"
          label={t('dashboard.ranking.all', { count: appliances.length })}
          onPress={() => go.to('Appliances')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  rank: { paddingVertical: 6 },
  line: { rowGap: 0, columnGap: space.m },
  name: { flexGrow: 1, flexBasis: 100 },
});
