import { useTranslation } from 'react-i18next';
import { ownFigure } from '../../../../domain/schemas/forecast';
import { FormDialog } from '../../../components/FormDialog';
import { NumberField } from '../../../components/NumberField';
import { useSaveOwnFigure } from '../../../hooks/useForecast';
import { formatMonth } from '../../../utils/format';

export function OwnFigureDialog({ sku, figure: { month, computed, own }, onClose }) {
  const { t } = useTranslation();
  return (
    <FormDialog
      icon="create-outline"
      title={t('forecast.own.title', { month: formatMonth(month, 'long') })}
      message={computed === null ? t('forecast.own.alone') : t('forecast.own.message', { computed })}
      schema={ownFigure}
      values={{ sku, month, qty: own?.qty ?? null, reason: own?.reason ?? '' }}
      fields={[
        { name: 'qty', label: t('forecast.own.qty'), as: NumberField },
        { name: 'reason', label: t('forecast.own.reason'), hint: t('forecast.own.reasonHint') },
      ]}
      write={useSaveOwnFigure({ inline: true })}
      onClose={onClose}
    />
  );
}
