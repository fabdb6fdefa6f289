import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { GridExportDialog } from '../../../components/cells/GridExportDialog';
import { Chip } from '../../../components/Chip';
import { ListTools } from '../../../components/ListTools';
import { useLayout } from '../../../hooks/useLayout';
import { useStockFile } from '../../../hooks/useProcurement';

/** `view` is from useShownStock. */
export function StockTools({ view: { search, counts, only, showOnly }, editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const download = useStockFile();
  const [exporting, setExporting] = useState(false);
  const openImport = () => navigation.navigate('Import', { kind: 'stock' });

  return (
    <>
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
        exporting={{ onPress: () => setExporting(true) }}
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
      {exporting && (
        <GridExportDialog
          title={t('procurement.stock.exportTitle')}
          message={t('procurement.stock.exportMessage')}
          editor={editor}
          download={download}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
}
