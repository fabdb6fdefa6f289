import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { keyMatcher, looseKey, nameKey, tidyName } from '../../../../domain/names';
import { RadioRows } from '../../../components/RadioRows';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';

/** Gives `onChoose` the name of one of `chains`, a new name that was typed, or null for no chain. */
export function ChainSheet({ title, chains, onChoose, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Enter acts on these at once, so they must not lag behind the typing.
  const isMatch = keyMatcher(query);
  const matches = chains.filter(({ name }) => isMatch(looseKey(name)));
  const typed = tidyName(query);
  const typedKey = nameKey(typed);
  const exact = matches.find(({ name }) => nameKey(name) === typedKey);
  const options = [
    ...matches.map(({ name }) => ({ value: name, label: name })),
    typedKey && !exact && { value: typed, label: t('names.outlets.addChain', { name: typed }) },
    !typedKey && { value: null, label: t('names.outlets.noChain') },
  ].filter(Boolean);

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <SearchField
        autoFocus
        label={t('names.outlets.findChain')}
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => typedKey && onChoose(exact?.name ?? options[0].value)}
      />
      <RadioRows label={title} options={options} onChange={onChoose} />
    </Sheet>
  );
}
