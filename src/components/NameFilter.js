import { Select } from './Select';

/** A filter pill for one of a list of `{id, name}`, or for `all` of them. */
export function NameFilter({ all, choices, ...select }) {
  const options = [{ value: undefined, label: all }, ...choices.map(({ id, name }) => ({ value: id, label: name }))];
  return <Select chip options={options} {...select} />;
}
