import { StyleSheet, TextInput } from 'react-native';

import { colours, fonts, radius, space, textVariants, touchTarget } from '~common/theme';
import { t } from '~common/translations';
import { Block, Icon } from '~ui/presentation';

import { IconButton } from './IconButton';

/** Narrows a long list on a watching screen. */
export function FilterBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}) {
  return (
    <Block fill="plain" style={styles.box}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        placeholderTextColor={colours.frost}
        inputMode="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    paddingLeft: space.m,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    borderRadius: radius.pill,
    paddingHorizontal: space.s,
    color: colours.white,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
  },
});
