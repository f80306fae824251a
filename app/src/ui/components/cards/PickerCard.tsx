import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '~common/theme';
import { t } from '~common/translations';
import { useSearch } from '~ui/hooks';
import { Icon, Text, type IconName } from '~ui/presentation';

import { SearchBox } from '../controls';
import { ListRow } from '../rows';
import { BottomCard } from './BottomCard';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface PickerCardProps<Value> extends PropsWithChildren {
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
}

const mostShown = 40;

/** A long list gains a search box. Children follow the options, for rows such as "Add a site". */
export function PickerCard<Value extends string | number | null>(props: PickerCardProps<Value>) {
  const { title, options, onPick, onClose, children } = props;
  const { isSearchable, matches, inputProps } = useSearch(
    options,
    ({ label, detail = '' }) => `${label} ${detail}`,
  );
  const hidden = matches.length - mostShown;

  return (
    <BottomCard title={title} onClose={onClose} flush>
      {isSearchable && (
        <View style={styles.inset}>
          <SearchBox {...inputProps} />
        </View>
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, mostShown).map(({ value, ...row }) => (
          <ListRow
            key={String(value)}
            {...row}
            role="radio"
            aria-checked={value === props.value}
            trailing={value === props.value ? <Icon name="check" tone="info" /> : null}
            onPress={() => {
              onClose();
              onPick(value);
            }}
          />
        ))}
      </View>
      {(hidden > 0 || (isSearchable && matches.length === 0)) && (
        <Text variant="detail" tone="muted" style={styles.inset}>
          {hidden > 0 ? t('picker.more', { count: hidden }) : t('picker.noMatch')}
        </Text>
      )}
      {children}
    </BottomCard>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.l, paddingVertical: space.s },
});
