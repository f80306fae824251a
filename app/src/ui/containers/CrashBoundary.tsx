import { Component, type PropsWithChildren } from 'react';

import { t } from '~common/translations';
import { EmptyState } from '~ui/components';
import { ScreenLayout, Stack } from '~ui/layouts';

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <ScreenLayout look="watching">
        <Stack justify="center" grow>
          <EmptyState
            icon="snowflake-alert"
            title={t('errors.crash.title')}
            message={t('errors.crash.message')}
            action={{ label: t('common.retry'), onPress: () => this.setState({ crashed: false }) }}
          />
        </Stack>
      </ScreenLayout>
    );
  }
}
