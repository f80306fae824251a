import type { Action } from '@pennyfrost/domain/access';
import type { PropsWithChildren } from 'react';

import { t } from '~common/translations';
import { useCan } from '~features/CurrentSite';
import { EmptyState, Screen } from '~ui/components';

export function RoleGate({ needs, children }: PropsWithChildren<{ needs: Action }>) {
  if (useCan(needs)) return children;
  return (
    <Screen look="editing" title={t('refused.header')}>
      <EmptyState icon="lock-outline" title={t('refused.title')} message={t('refused.message')} />
    </Screen>
  );
}
