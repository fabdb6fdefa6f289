import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { METHODS } from '../../../../domain/schemas/forecast';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Loaded } from '../../../components/Loaded';
import { RadioList } from '../../../components/RadioList';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useChooseMethodForAll, useMethodComparison } from '../../../hooks/useForecast';
import { formatMonthName } from '../../../utils/format';
import { errorInWords, errorPercent, methodName } from './wording';

const closerOf = ({ standard, seasonal }) =>
  seasonal.error?.percent < standard.error?.percent ? 'seasonal' : 'standard';

export function AllMethodsSheet({ onClose }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const comparison = useMethodComparison();
  const choose = useChooseMethodForAll();
  const [picked, setPicked] = useState(null);
  const method = picked ?? (comparison.data ? closerOf(comparison.data.methods) : METHODS[0]);
  const named = { method: methodName(t, method) };

  function onSuccess() {
    onClose();
    toast(t('forecast.forAll.done', named));
  }
  const apply = (
    <Button
      label={t('forecast.forAll.apply', named)}
      disabled={!comparison.data}
      busy={choose.isPending}
      onPress={() => choose.mutate({ method }, { onSuccess })}
    />
  );

  return (
    <Sheet title={t('forecast.forAll.title')} footer={apply} onClose={onClose}>
      <Loaded query={comparison} skeleton={<Skeleton count={3} height={84} />}>
        {({ now, methods, nextMonth }) => {
          const month = formatMonthName(nextMonth, 'long');
          const options = Object.entries(methods).map(([value, { error, next }]) => ({
            value,
            label: methodName(t, value),
            detail: t('forecast.forAll.detail', { error: errorInWords(t, error), next, month }),
          }));
          const today = { percent: errorPercent(now.error), next: now.next, month };
          return (
            <>
              <Text>{t(now.error ? 'forecast.forAll.now' : 'forecast.forAll.nowUnchecked', today)}</Text>
              <RadioList
                label={t('forecast.method.title')}
                hint={t('forecast.forAll.hint')}
                options={options}
                value={method}
                onChange={setPicked}
              />
            </>
          );
        }}
      </Loaded>
      <ErrorNotice error={choose.error} />
    </Sheet>
  );
}
