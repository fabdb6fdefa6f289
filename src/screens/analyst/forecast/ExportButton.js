import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { RadioList } from '../../../components/RadioList';
import { useForecastExport } from '../../../hooks/useForecast';
import { useLayout } from '../../../hooks/useLayout';

export function ExportButton({ sku, name, count, horizon }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const download = useForecastExport();
  const [scope, setScope] = useState(null);
  const close = () => setScope(null);
  const label = t('actions.export');

  const start = () => download.mutate({ sku: scope === 'one' ? sku : undefined, horizon }, { onSettled: close });
  const options = [
    { value: 'one', label: t('forecast.export.one'), detail: `${name} · ${sku}` },
    { value: 'all', label: t('forecast.export.all'), detail: t('forecast.list.count', { count }) },
  ];

  return (
    <>
      <Button
        small
        label={label}
        icon="download-outline"
        iconOnly={isPhone}
        variant={isPhone ? 'plain' : 'secondary'}
        onPress={() => setScope('one')}
      />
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
