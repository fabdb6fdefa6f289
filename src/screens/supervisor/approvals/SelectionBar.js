import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TotalBar } from '../../../components/TotalBar';
import { totalOf, useNextStepForMany } from '../../../hooks/useApprovals';

export function SelectionBar({ view, currency, selection: { selected, select }, style }) {
  const { t } = useTranslation();
  const step = useNextStepForMany(view, selected, currency, () => select([]));
  const count = selected.length;
  if (count === 0) return null;

  return (
    <TotalBar counted={t('ticks.count', { count })} total={totalOf(selected)} currency={currency} style={style}>
      <Button small variant="secondary" label={t(`approvals.select.${view}`, { count })} {...step} />
    </TotalBar>
  );
}
