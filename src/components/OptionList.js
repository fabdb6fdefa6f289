import { FlatList } from 'react-native';

/** Any number of `options` that each have a `value`, drawing only those near the view. */
export function OptionList({ label, options, renderOption, ...props }) {
  return (
    <FlatList
      aria-label={label}
      data={options}
      keyExtractor={({ value }) => String(value)}
      renderItem={({ item, index }) => renderOption(item, index)}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
