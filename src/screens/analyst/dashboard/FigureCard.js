import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useDashboardExport } from '../../../hooks/useDashboard';

/** One `card` of the dashboard, which can be exported unless it is `empty`. */
export function FigureCard({ card, figures, note, action, empty, children }) {
  const { t } = useTranslation();
  const { start, isBusy } = useDashboardExport(figures);
  const title = t(`dashboard.cards.${card}`);

  const actions = !empty && (
    <>
      {action}
      <IconButton
        icon="download-outline"
        label={t('dashboard.export.card', { title })}
        busy={isBusy(card)}
        onPress={() => start(card)}
      />
    </>
  );
  return (
    <Card fill title={title} note={note} action={actions}>
      {children}
    </Card>
  );
}
