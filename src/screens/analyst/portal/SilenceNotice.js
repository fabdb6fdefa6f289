import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latestMonthOf } from '../../../../domain/arrears';
import { Notice } from '../../../components/Notice';
import { formatMonth } from '../../../utils/format';
import { EndMonthDialog } from './EndMonthDialog';

/** Asks for the end month of a distributor that has stopped reporting. */
export function SilenceNotice({ distributor }) {
  const { t } = useTranslation();
  const [ending, setEnding] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        title={t('portal.silence.title', { name: distributor.name })}
        message={t('portal.silence.message', { month: formatMonth(latestMonthOf(distributor), 'long') })}
        action={{ label: t('portal.end.action'), onPress: () => setEnding(true) }}
      />
      {ending && <EndMonthDialog distributor={distributor} onClose={() => setEnding(false)} />}
    </>
  );
}
