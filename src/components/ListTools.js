import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { Button } from './Button';
import { ChipRow } from './ChipRow';
import { Column } from './Column';
import { Row } from './Row';
import { SearchField } from './SearchField';

/** A list's search, its filter pills (the children), other `actions` and its export: on one line where there is room. */
export function ListTools({ search, actions, exporting, children }) {
  const { t } = useTranslation();
  const { isPhone, isDesktop } = useLayout();
  const chips = <ChipRow>{children}</ChipRow>;

  return (
    <Column gap="md">
      <Row align="flex-start">
        <SearchField maxLength={200} {...search} style={isDesktop ? styles.besideChips : styles.alone} />
        {isDesktop && <Column grow>{chips}</Column>}
        {actions}
        {exporting && (
          <Button
            small
            variant="secondary"
            icon="download-outline"
            iconOnly={isPhone}
            label={t('actions.export')}
            {...exporting}
          />
        )}
      </Row>
      {!isDesktop && chips}
    </Column>
  );
}

const styles = StyleSheet.create({
  besideChips: { width: 280 },
  alone: { flex: 1 },
});
