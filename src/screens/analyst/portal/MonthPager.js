import { useTranslation } from 'react-i18next';
import { addMonths, earlier } from '../../../../domain/calendar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatPeriod } from '../../../utils/format';

/** Moves a run of `months` through time, a page at a time. `onChange` gets its new last month. */
export function MonthPager({ months, thisMonth, onChange }) {
  const { t } = useTranslation();
  const last = months.at(-1);
  const atPresent = last >= thisMonth;
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        label={t('portal.months.earlier')}
        onPress={() => onChange(addMonths(last, -months.length))}
      />
      <Text variant="label" aria-live="polite">
        {formatPeriod(months[0], last)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('portal.months.later')}
        disabled={atPresent}
        onPress={() => onChange(earlier(thisMonth, addMonths(last, months.length)))}
      />
      {!atPresent && (
        <Button small variant="quiet" label={t('portal.months.today')} onPress={() => onChange(thisMonth)} />
      )}
    </Row>
  );
}
