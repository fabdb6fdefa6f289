import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { TroubleLine } from './TroubleLine';
import { usePlanView } from './usePlanView';

/** The first cell that is not saved, wherever it has scrolled to, and a way to the list of all of them. */
export function TroubleBar({ troubles, grid, editor }) {
  const { t } = useTranslation();
  const { measure } = usePlanView(grid);
  const [listing, setListing] = useState(false);
  const conflicts = troubles.filter(({ state }) => state === 'conflict');
  const line = (draft) => <TroubleLine draft={draft} skus={grid.skus} measure={measure} editor={editor} />;

  const forAll = (
    <>
      {conflicts.length > 0 && (
        <Button label={t('plans.trouble.useAllMine')} onPress={() => editor.overwrite(conflicts)} />
      )}
      <Button variant="dangerQuiet" label={t('plans.trouble.discardAll')} onPress={() => editor.discard(troubles)} />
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
          label={t('plans.trouble.review', { count: troubles.length })}
          onPress={() => setListing(true)}
        />
      )}
      {listing && (
        <Sheet title={t('plans.trouble.title')} scroll={false} footer={forAll} onClose={() => setListing(false)}>
          <CardList rows={troubles} keyOf={({ row, column }) => `${column} ${row}`} renderCard={line} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  first: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
});
