import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { HeaderExport } from '../../../components/HeaderExport';
import { RadioList } from '../../../components/RadioList';
import { useForecastExport } from '../../../hooks/useForecast';

export function ExportButton({ sku, name, count, horizon }) {
  const { t } = useTranslation();
  const download = useForecastExport();
  const [scope, setScope] = useState(null);
  const close = () => setScope(null);

  const start = () => download.mutate({ sku: scope === 'one' ? sku : undefined, horizon }, { onSettled: close });
  const options = [
    { value: 'one', label: t('forecast.export.one'), detail: `${name} · ${sku}` },
    { value: 'all', label: t('forecast.export.all'), detail: t('forecast.list.count', { count }) },
  ];

  return (
    <>
      <HeaderExport onPress={() => setScope('one')} />
      {scope && (
        <Dialog
          icon="download-outline"
          title={t('forecast.export.title')}
          message={t('forecast.export.message', { count: horizon })}
          action={{ label: t('forecast.export.action'), busy: download.isPending, onPress: start }}
          onClose={close}
        >
          <RadioList label={t('forecast.list.title')} options={options} value={scope} onChange={setScope} />
        </Dialog>
      )}
    </>
  );
}
