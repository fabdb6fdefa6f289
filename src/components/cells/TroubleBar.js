import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { Column } from '../Column';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { TroubleLine } from './TroubleLine';

/**
 * The first cell that is not saved, wherever it has scrolled to, and a way to the list of all of them.
 * `describe(draft)` gives the cell's `place` in words, and `amount(value)` to word its figures.
 */
export function TroubleBar({ troubles, describe, editor }) {
  const { t } = useTranslation();
  const [listing, setListing] = useState(false);
  const conflicts = troubles.filter(({ state }) => state === 'conflict');
  const line = (draft) => <TroubleLine draft={draft} {...describe(draft)} editor={editor} />;

  const forAll = (
    <>
      {conflicts.length > 0 && (
        <Button label={t('cells.trouble.useAllMine')} onPress={() => editor.overwrite(conflicts)} />
      )}
      <Button variant="dangerQuiet" label={t('cells.trouble.discardAll')} onPress={() => editor.discard(troubles)} />
    </>
  );

  return (
    <Row wrap justify="center">
      <Column role="alert" style={styles.first}>
        {line(troubles[0])}
      </Column>
      {troubles.length > 1 && (
        <Button
          small
          variant="quiet"
          label={t('cells.trouble.review', { count: troubles.length })}
          onPress={() => setListing(true)}
        />
      )}
      {listing && (
        <Sheet title={t('cells.trouble.title')} scroll={false} footer={forAll} onClose={() => setListing(false)}>
          <CardList rows={troubles} keyOf={({ row, column }) => `${column} ${row}`} renderCard={line} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  first: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
});
