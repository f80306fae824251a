import { StyleSheet, View } from 'react-native';

import type { TabName } from '~common/navigation';
import { colours, radius } from '~common/theme';
import { t } from '~common/translations';
import { Block, Icon, Text, Touchable, type IconName } from '~ui/presentation';

const icons: Record<TabName, { idle: IconName; selected: IconName }> = {
  Dashboard: { idle: 'view-dashboard-outline', selected: 'view-dashboard' },
  Appliances: { idle: 'fridge-outline', selected: 'fridge' },
  Live: { idle: 'pulse', selected: 'pulse' },
  Alerts: { idle: 'bell-outline', selected: 'bell' },
  Team: { idle: 'account-group-outline', selected: 'account-group' },
  Settings: { idle: 'cog-outline', selected: 'cog' },
};

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  badge?: number;
  onPress: () => void;
}

export function TabButton({ name, selected, badge = 0, onPress }: TabButtonProps) {
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge > 0 ? t('tabs.withBadge', { label, count: badge }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <View>
        <Icon name={icons[name][selected ? 'selected' : 'idle']} size={24} />
        {badge > 0 && (
          <Block fill="urgent" style={[styles.badge, badge > 9 && styles.wideBadge]}>
            <Text variant="tiny" allowFontScaling={false}>
              {badge > 99 ? '99+' : badge}
            </Text>
          </Block>
        )}
      </View>
      <Text variant="tiny" tone={selected ? 'main' : 'muted'} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Each tab starts from its label's width, which lets all six fit across 320 points.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 8,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  selected: { borderTopColor: colours.ice },
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideBadge: { width: 26 },
});
