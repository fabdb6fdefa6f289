import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { useLayout } from '../../../hooks/useLayout';

/** A list's search, its filter pills (the children) and its export: on one line where there is room. */
export function ListTools({ search, exporting, children }) {
  const { t } = useTranslation();
  const { isPhone, isDesktop } = useLayout();
  const chips = <ChipRow>{children}</ChipRow>;

  return (
    <Column gap="md">
      <Row align="flex-start">
        <SearchField maxLength={200} {...search} style={isDesktop ? styles.besideChips : styles.alone} />
        {isDesktop && <Column grow>{chips}</Column>}
        <Button
          small
          variant="secondary"
          icon="download-outline"
          iconOnly={isPhone}
          label={t('actions.export')}
          {...exporting}
        />
      </Row>
      {!isDesktop && chips}
    </Column>
  );
}

const styles = StyleSheet.create({
  besideChips: { width: 280 },
  alone: { flex: 1 },
});
