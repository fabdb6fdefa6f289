import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { Select } from '../../../components/Select';
import { formatNumber } from '../../../utils/format';

export function MoveStopDialog({ stop, index, count, onMove, onClose }) {
  const { t } = useTranslation();
  const [place, setPlace] = useState(index);
  const options = Array.from({ length: count }, (_, value) => ({ value, label: formatNumber(value + 1) }));

  function move() {
    onClose();
    onMove(place);
  }

  return (
    <Dialog
      icon="swap-vertical"
      title={t('team.route.moveTitle')}
      message={stop.name}
      action={{ label: t('team.route.moveAction'), onPress: move }}
      onClose={onClose}
    >
      <Select searchable={false} label={t('team.route.place')} options={options} value={place} onChange={setPlace} />
    </Dialog>
  );
}
