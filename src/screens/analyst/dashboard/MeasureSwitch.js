import { useTranslation } from 'react-i18next';
import { MEASURES } from '../../../../domain/schemas/analytics';
import { Segments } from '../../../components/Segments';

export function MeasureSwitch({ view, onChange }) {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('measures.label')}
      options={MEASURES.map((value) => ({ value, label: t(`measures.${value}`) }))}
      value={view.measure ?? 'units'}
      onChange={(measure) => onChange({ measure: measure === 'units' ? undefined : measure })}
    />
  );
}
