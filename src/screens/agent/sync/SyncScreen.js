import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/CardList';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useRecords, useUnsent } from '../../../hooks/useRecords';
import { LossCard } from './LossCard';
import { OnThisDevice } from './OnThisDevice';
import { StatusCard } from './StatusCard';
import { UnsentCard } from './UnsentCard';

const unsentRow = (entry) => ({ id: `${entry.kind} ${entry.record.id}`, entry });
const lossRow = (loss) => ({ id: loss.id, loss });
const headed = (heading, rows) => (rows.length > 0 ? [{ id: heading, heading }, ...rows] : []);

export function SyncScreen() {
  const { t } = useTranslation();
  const unsent = useUnsent();
  const losses = useRecords('loss');
  const rows = [
    ...headed('attention', [...unsent.filter(({ error }) => error).map(unsentRow), ...losses.map(lossRow)]),
    ...headed('waiting', unsent.filter(({ error }) => !error).map(unsentRow)),
  ];

  function renderRow({ heading, loss, entry }) {
    if (heading) return <Section title={t(`sync.sections.${heading}`)} />;
    return loss ? <LossCard loss={loss} /> : <UnsentCard entry={entry} />;
  }

  return (
    <Screen title={t('tabs.Sync')} width="reading" scroll={false}>
      <CardList
        rows={rows}
        renderCard={renderRow}
        header={<StatusCard hasLosses={losses.length > 0} />}
        empty={<OnThisDevice />}
      />
    </Screen>
  );
}
