import { mapLimit } from 'async';

import { SEVERITIES } from '@pennyfrost/domain/alerts';
import type { Overview, SiteGlance } from '@pennyfrost/domain/api';
import { sortByName } from '@pennyfrost/domain/lists';
import type { Period } from '@pennyfrost/domain/time';

import type { SiteRow } from '~server/common/database';
import type { Services } from '~server/common/services';
import { readStatus } from '~server/features/Alerts';
import { readUsage } from '~server/features/Usage';

const SITES_AT_ONCE = 3;

const gravity = ({ worstAlert }: SiteGlance) =>
  worstAlert ? SEVERITIES.indexOf(worstAlert.severity) : -1;

export async function readOverview(
  services: Services,
  orgId: string,
  period: Period,
): Promise<Overview> {
  const rows = await services.database.models.Site.findAll({ where: { orgId } });
  const sites = await mapLimit(
    sortByName(rows),
    SITES_AT_ONCE,
    async ({ id, name, timezone }: SiteRow): Promise<SiteGlance> => {
      const { openAlerts, worstAlert, needsReview } = await readStatus(services, id);
      const { kwh, costPence, coverage, changePct } = await readUsage(
        services,
        { siteId: id, timezone },
        period,
      );
      return { id, name, openAlerts, worstAlert, needsReview, kwh, costPence, coverage, changePct };
    },
  );
  return { sites: sites.sort((a, b) => gravity(b) - gravity(a) || b.needsReview - a.needsReview) };
}
