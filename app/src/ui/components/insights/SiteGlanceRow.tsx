import type { SiteGlance } from '@pennyfrost/domain/api';
import type { Period } from '@pennyfrost/domain/time';

import { t } from '~common/translations';
import { useOpenSite } from '~features/CurrentSite';
import { Facts, Panel, Row } from '~ui/layouts';
import { ChangeText, Divider, Icon, IconText, SeverityTag, Tag, Text } from '~ui/presentation';

import { CostFigure, describeEnergy } from '../costs';

export function SiteGlanceRow({ site, period }: { site: SiteGlance; period: Period }) {
  const { worstAlert, openAlerts, needsReview, changePct } = site;
  const openSite = useOpenSite();

  return (
    <Panel stretch onPress={() => openSite(site.id, { name: 'Dashboard' })}>
      <Row gap="xs">
        <Text variant="title" grow>
          {site.name}
        </Text>
        <CostFigure of={site} />
        <Icon name="chevron-right" tone="muted" />
      </Row>
      <Facts>
        <IconText icon="lightning-bolt" text={describeEnergy(site)} />
        {changePct !== null && <ChangeText changePct={changePct} period={period} />}
      </Facts>
      <Divider />
      <Facts>
        <SeverityTag
          severity={worstAlert?.severity ?? 'cleared'}
          label={t('dashboard.openAlerts', { count: openAlerts })}
          filled={worstAlert !== null}
        />
        {needsReview > 0 && (
          <Tag
            fill="warning"
            icon="clipboard-alert"
            label={t('allSites.review', { count: needsReview })}
          />
        )}
      </Facts>
      {worstAlert && <Text variant="detail">{worstAlert.title}</Text>}
    </Panel>
  );
}
