import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ListTools } from '../../../components/ListTools';
import { useLayout } from '../../../hooks/useLayout';

/** `view` is from useShownStock. */
export function StockTools({ view: { search, counts, only, showOnly }, onExport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const openImport = () => navigation.navigate('Import', { kind: 'stock' });

  return (
    <ListTools
      search={{ label: t('procurement.stock.search'), ...search }}
      actions={
        <Button
          small
          variant="secondary"
          icon="cloud-upload-outline"
          iconOnly={isPhone}
          label={t('procurement.stock.import')}
          onPress={openImport}
        />
      }
      exporting={{ onPress: onExport }}
    >
      {counts.map(([name, count]) => (
        <Chip
          key={name}
          label={t(`procurement.stock.filters.${name}`, { count })}
          chosen={only === name}
          onPress={() => showOnly(only === name ? undefined : name)}
        />
      ))}
    </ListTools>
  );
}
