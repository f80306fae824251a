import { use } from 'react';

import { t } from '~common/translations';
import { LeaveContext, ScreenContext, useGo } from '~ui/hooks';
import { HeaderLayout, Stack } from '~ui/layouts';
import { Logo, Text } from '~ui/presentation';

import { IconButton, type IconButtonProps } from '../controls';
import { SitePicker } from './SitePicker';
import { SnoozeBell } from './SnoozeBell';

export interface HeaderProps {
  /** Without a title, the header holds the site picker and the snooze bell. */
  title?: string;
  subtitle?: string;
  action?: IconButtonProps | false;
}

function BackButton() {
  const go = useGo();
  const leave = use(LeaveContext);
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={() => leave(go.back)} />;
}

export function Header({ title, subtitle, action }: HeaderProps) {
  const { under } = use(ScreenContext);
  const bell = title === undefined && <SnoozeBell />;

  return (
    <HeaderLayout
      leading={under && <BackButton />}
      trailing={action ? <IconButton {...action} /> : bell}
    >
      {!under && <Logo />}
      {title === undefined ? (
        <SitePicker />
      ) : (
        <Stack gap="none" grow>
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
      )}
    </HeaderLayout>
  );
}
