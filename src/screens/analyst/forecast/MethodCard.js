import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { RadioList } from '../../../components/RadioList';
import { Row } from '../../../components/Row';
import { useFeedback } from '../../../context/FeedbackContext';
import { useChooseMethod } from '../../../hooks/useForecast';
import { formatMonthName } from '../../../utils/format';
import { AllMethodsSheet } from './AllMethodsSheet';
import { ReplaySheet } from './ReplaySheet';
import { errorInWords, methodName } from './wording';

export function MethodCard({ figures }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const choose = useChooseMethod();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const { sku, name, methods, forecast } = figures;
  const monthsTried = methods.standard.replay.length;

  const options = Object.entries(methods).map(([value, { next, error }]) => ({
    value,
    label: t('forecast.method.option', {
      method: methodName(t, value),
      next,
      month: formatMonthName(forecast[0].month),
    }),
    detail: errorInWords(t, error),
  }));

  function change(method) {
    const onSuccess = () => toast(t('forecast.method.chosen', { method: methodName(t, method), name }));
    choose.mutate({ sku, method }, { onSuccess });
  }
  const opener = (which) => (
    <Button
      small
      variant="secondary"
      label={t(`forecast.method.${which}`)}
      onPress={() => setSheet(which)}
      style={styles.opener}
    />
  );

  return (
    <Card fill title={t('forecast.method.title')} note={t('forecast.method.note', { count: monthsTried })}>
      <RadioList label={t('forecast.method.forOne')} options={options} value={figures.method} onChange={change} />
      <Row wrap>
        {monthsTried > 0 && opener('compare')}
        {opener('forAll')}
      </Row>
      {sheet === 'compare' && monthsTried > 0 && <ReplaySheet figures={figures} onClose={close} />}
      {sheet === 'forAll' && <AllMethodsSheet onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  opener: { flexGrow: 1 },
});
