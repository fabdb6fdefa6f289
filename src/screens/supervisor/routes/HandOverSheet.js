import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CheckList } from '../../../components/CheckList';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Select } from '../../../components/Select';
import { Sheet } from '../../../components/Sheet';
import { useFeedback } from '../../../context/FeedbackContext';
import { useHandOver, useTeam } from '../../../hooks/useTeam';
import { formatWeekday, joinFacts } from '../../../utils/format';
import { toggled } from '../../../utils/toggled';

const isSkipped = ({ status }) => status === 'skipped';

function rowOf(t, stop) {
  const skip = isSkipped(stop) && joinFacts(t('visit.statuses.skipped'), stop.visits.at(-1).skipReason);
  return { value: stop.id, label: stop.name, detail: joinFacts(skip, stop.address) };
}

export function HandOverSheet({ agentId, date, today, stops, onClose }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const team = useTeam();
  const handOver = useHandOver();
  const [toAgentId, setToAgentId] = useState(null);
  // A shop that was found closed is no use to another agent.
  const [ticked, setTicked] = useState(stops.filter((stop) => !isSkipped(stop)).map(({ id }) => id));
  // The agent may reach a stop while this is open.
  const outletIds = ticked.filter((id) => stops.some((stop) => stop.id === id));

  const takers = (team.data?.agents ?? []).filter(({ id, active }) => active && (id !== agentId || date < today));
  const taker = takers.find(({ id }) => id === toAgentId);

  function onSuccess() {
    onClose();
    toast(t('team.handOver.done', { count: outletIds.length, name: taker.name }));
  }

  const footer = (
    <>
      <ErrorNotice error={handOver.error ?? team.error} />
      <Button
        label={t('team.handOver.submit', { count: outletIds.length })}
        disabled={!taker || outletIds.length === 0}
        busy={handOver.isPending}
        onPress={() => handOver.mutate({ agentId, date, toAgentId, outletIds }, { onSuccess })}
      />
    </>
  );

  return (
    <Sheet title={t('team.handOver.title')} scroll={false} footer={footer} onClose={onClose}>
      <Select
        label={t('team.handOver.to')}
        hint={t(date < today ? 'team.handOver.fromPast' : 'team.handOver.sameDay', { day: formatWeekday(date) })}
        error={team.data && takers.length === 0 && t('team.handOver.nobody')}
        options={takers.map(({ id, name }) => ({ value: id, label: name }))}
        value={toAgentId}
        onChange={setToAgentId}
      />
      <CheckList
        label={t('team.handOver.stops')}
        rows={stops.map((stop) => rowOf(t, stop))}
        ticks={{
          has: (id) => outletIds.includes(id),
          toggle: (id) => setTicked(toggled(ticked, id)),
          count: outletIds.length,
          all: outletIds.length === stops.length,
          setAll: (all) => setTicked(all ? stops.map(({ id }) => id) : []),
        }}
      />
    </Sheet>
  );
}
