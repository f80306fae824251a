import { StyleSheet } from 'react-native';

import { colours, radius, space } from '~common/theme';
import { t } from '~common/translations';
import { Icon, Text, Touchable, type IconName } from '~ui/presentation';

interface FieldButtonProps {
  label: string;
  text: string | undefined;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a card to choose its value from. */
export function FieldButton({ label, text, icon, invalid, onPress }: FieldButtonProps) {
  const shown = text ?? t('form.choose');
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      onPress={onPress}
      style={[styles.box, invalid && styles.invalid]}
    >
      <Text variant="caption" tone={invalid ? 'urgent' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Text tone={text === undefined ? 'muted' : 'main'} grow>
        {shown}
      </Text>
      <Icon name={icon} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    marginTop: 6,
    padding: space.s,
    paddingLeft: 15,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.field,
  },
  invalid: { borderWidth: 2, borderColor: colours.red },
  label: {
    position: 'absolute',
    top: -10,
    left: space.s,
    paddingHorizontal: 7,
    fontSize: 12,
    backgroundColor: colours.white,
  },
});
