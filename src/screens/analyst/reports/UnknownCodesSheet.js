import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useDecideCodes } from '../../../hooks/useReports';
import { useSearch } from '../../../hooks/useSearch';
import { ProductSheet } from '../portal/ProductSheet';
import { UnknownCodeRow } from './UnknownCodeRow';

const textOf = ({ code, name }) => `${code} ${name ?? ''}`;

/** Unknown codes one by one. Each decision is saved as it is made. */
export function UnknownCodesSheet({ report, onClose }) {
  const { t } = useTranslation();
  const decide = useDecideCodes(report.id);
  const { unknownCodes, unknownCount } = report.preview;
  const { query, setQuery, matches } = useSearch(unknownCodes, textOf);
  const [matching, setMatching] = useState(null);
  const save = ({ code }, decision) => decide.mutate({ codes: [{ code, ...decision }] });

  const footer = (
    <>
      <ErrorNotice error={decide.error} />
      {unknownCount > 1 && (
        <Button
          variant="secondary"
          label={t('reports.codes.ignoreRest', { count: unknownCount })}
          onPress={() => decide.mutate({ rest: 'ignore' })}
        />
      )}
      <Button label={t('actions.done')} busy={decide.isPending} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={t('reports.codes.title', { count: unknownCount })}
      scroll={false}
      width={720}
      footer={footer}
      onClose={onClose}
    >
      <SearchField value={query} onChange={setQuery} />
      <FlatList
        data={matches}
        keyExtractor={({ code }) => code}
        windowSize={5}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={NoMatches}
        renderItem={({ item }) => (
          <UnknownCodeRow
            unknown={item}
            onDecide={(decision) => save(item, decision)}
            onSearch={() => setMatching(item)}
          />
        )}
      />
      {matching && (
        <ProductSheet
          code={matching.code}
          value={matching.product?.id}
          onChange={(productId) => save(matching, { action: 'match', productId })}
          onClose={() => setMatching(null)}
        />
      )}
    </Sheet>
  );
}
