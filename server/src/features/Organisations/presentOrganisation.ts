import type { Organisation } from '@pennyfrost/domain/api';

import type { OrganisationRow } from '~server/common/database';

export const presentOrganisation = ({
  id,
  name,
  createdAt,
  snoozeUntil,
}: OrganisationRow): Organisation => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  snoozeUntil: snoozeUntil?.toISOString() ?? null,
});
