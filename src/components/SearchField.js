import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { noteSearching } from '../hooks/useListWindow';
import { colors, radius, size } from '../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ label, value, onChange, style, ...props }) {
  const { t } = useTranslation();
  const name = label ?? t('actions.search');
  useEffect(() => () => noteSearching(false), []);

  function search(text) {
    noteSearching(true);
    onChange(text);
  }

  return (
    <Input
      role="searchbox"
      label={name}
      placeholder={name}
      placeholderTextColor={colors.onQuiet}
      value={value}
      onChangeText={search}
      onFocus={() => noteSearching(true)}
      onBlur={() => noteSearching(false)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search-outline" size={18} color="onQuiet" />}
      after={value ? <IconButton icon="close-circle" label={t('actions.clear')} onPress={() => onChange('')} /> : null}
      boxStyle={[styles.box, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    backgroundColor: colors.quiet,
    borderRadius: radius.card,
    borderWidth: 0,
    minHeight: size.touch,
    paddingRight: 0,
  },
});
