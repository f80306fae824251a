import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { colours, inks, radius, textVariants, touchTarget, type SurfaceName } from '~common/theme';
import { Icon, Spinner, Surface, type IconName } from '~ui/presentation';

const modes = { filled: 'contained', outlined: 'outlined', text: 'text' } as const;

export interface PillProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof modes;
  icon?: IconName;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
}

function filledOn(surface: SurfaceName, danger?: boolean) {
  if (danger) return { colour: colours.red, surface: 'ground' } as const;
  return surface === 'paper' || surface === 'filled'
    ? ({ colour: colours.navy, surface: 'ground' } as const)
    : ({ colour: colours.ice, surface: 'filled' } as const);
}

export function Pill(props: PillProps) {
  const { label, onPress, kind = 'filled', icon, danger, busy, disabled, spokenLabel } = props;
  const behind = use(Surface);
  const fill = kind === 'filled' ? filledOn(behind, danger) : undefined;
  const surface = fill?.surface ?? behind;
  const tone = danger ? 'urgent' : kind === 'text' ? 'info' : 'main';
  const ink = inks[surface][tone];
  const mark = busy ? <Spinner /> : icon && <Icon name={icon} size={18} tone={tone} />;

  return (
    <Surface value={surface}>
      <Button
        compact
        mode={modes[kind]}
        accessibilityLabel={spokenLabel ?? label}
        icon={mark && (() => mark)}
        buttonColor={fill?.colour}
        textColor={ink}
        disabled={Boolean(disabled) || busy}
        theme={{ colors: { onSurfaceDisabled: ink, surfaceDisabled: fill?.colour ?? ink } }}
        onPress={() => onPress()}
        style={[styles.pill, { borderColor: ink }, disabled && styles.disabled]}
        contentStyle={[styles.content, styles[kind]]}
        labelStyle={textVariants.label}
      >
        {label}
      </Button>
    </Surface>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, maxWidth: '100%' },
  disabled: { opacity: 0.45 },
  content: { minHeight: touchTarget, minWidth: touchTarget },
  filled: { paddingHorizontal: 16, minWidth: 112 },
  outlined: { paddingHorizontal: 8 },
  text: { paddingHorizontal: 0 },
});
