import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { NoMatches } from '../../../components/NoMatches';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useCodeDecisions } from '../../../hooks/useCodeDecisions';
import { useSearch } from '../../../hooks/useSearch';
import { ProductSheet } from '../portal/ProductSheet';
import { UnknownCodeRow } from './UnknownCodeRow';

const textOf = ({ code, name }) => `${code} ${name}`;
const hasSuggestion = ({ suggestions }) => Number(suggestions.length > 0);

/** Unknown codes one by one, those with a suggested match first. Each decision is saved as it is made. */
export function UnknownCodesSheet({ report, onClose }) {
  const { t } = useTranslation();
  const { decide, decisionOn, saving, error } = useCodeDecisions(report.id);
  const [codes] = useState(() => [...report.preview.unknownCodes].sort((a, b) => hasSuggestion(b) - hasSuggestion(a)));
  const { query, setQuery, matches } = useSearch(codes, textOf);
  const [matching, setMatching] = useState(null);
  const [decidedTogether, setDecidedTogether] = useState(null);
  const left = matches.filter((unknown) => !decisionOn(unknown).action);

  function decideTogether(unknowns, action) {
    decide(unknowns, { action });
    setDecidedTogether(action && unknowns);
  }
  const bulkButton = (label, unknowns, action) => (
    <Button
      small
      variant="secondary"
      label={label}
      onPress={() => decideTogether(unknowns, action)}
      style={styles.bulk}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={error} />
      {left.length > 1 ? (
        <Row wrap>
          {bulkButton(t('reports.codes.addRest', { count: left.length }), left, 'add')}
          {bulkButton(t('reports.codes.ignoreRest', { count: left.length }), left, 'ignore')}
        </Row>
      ) : (
        decidedTogether &&
        bulkButton(t('reports.codes.undoRest', { count: decidedTogether.length }), decidedTogether, null)
      )}
      <Button label={t('actions.done')} busy={saving} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('reports.codes.sheet')} scroll={false} width={720} footer={footer} onClose={onClose}>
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
            decision={decisionOn(item)}
            onDecide={(decision) => decide([item], decision)}
            onSearch={() => setMatching(item)}
          />
        )}
      />
      {matching && (
        <ProductSheet
          theirName={matching.name || matching.code}
          value={decisionOn(matching).product?.id}
          onChange={(product) => decide([matching], { action: 'match', product })}
          onClose={() => setMatching(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bulk: { flexGrow: 1 },
});
