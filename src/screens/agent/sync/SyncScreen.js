import { useTranslation } from 'react-i18next';
import { parentsOf } from '../../../../domain/sync';
import { CardList } from '../../../components/CardList';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useRecords, useRecordWrites, useUnsent } from '../../../hooks/useRecords';
import { LossCard } from './LossCard';
import { OnThisDevice } from './OnThisDevice';
import { StatusCard } from './StatusCard';
import { UnsentCard } from './UnsentCard';

const unsentRow = (entry) => ({ id: `${entry.kind} ${entry.record.id}`, entry });
const lossRow = (loss) => ({ id: loss.id, loss });
const headed = (heading, rows) => (rows.length > 0 ? [{ id: heading, heading }, ...rows] : []);

export function SyncScreen() {
  const { t } = useTranslation();
  const { get } = useRecordWrites();
  const isUnsent = ({ kind, id }) => ['pending', 'error'].includes(get(kind, id)?.syncState);
  // What only waits for another record needs nothing from the agent.
  const isHeldBack = (entry) => entry.error?.code === 'parent_missing' && parentsOf(entry).some(isUnsent);
  const unsent = useUnsent().map((entry) => (isHeldBack(entry) ? { ...entry, error: null } : entry));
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
