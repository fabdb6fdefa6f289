import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LONG_HORIZON, SHORT_HORIZON } from '../../../../domain/schemas/forecast';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { useLayout } from '../../../hooks/useLayout';
import { ForecastChart } from './ForecastChart';
import { Headline } from './Headline';

export function ChartCard({ figures, onChangeHorizon }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone, isDesktop } = useLayout();
  const { sku, name, history, forecast } = figures;

  const horizons = forecast.length > 0 && (
    <Segments
      label={t('forecast.horizon.label')}
      options={[SHORT_HORIZON, LONG_HORIZON].map((count) => ({
        value: count,
        label: t('forecast.horizon.months', { count }),
      }))}
      value={forecast.length}
      onChange={onChangeHorizon}
    />
  );

  // On narrower screens the picker above this card names the SKU. A change of role would reset the chart.
  return (
    <Card role="region" aria-label={name} title={isDesktop ? name : undefined} note={t('forecast.sku', { sku })}>
      {forecast.length > 0 ? (
        <Row gap="md">
          <Headline figure={forecast[0]} />
          {!isPhone && horizons}
        </Row>
      ) : (
        <EmptyState
          icon="hourglass-outline"
          title={t('forecast.notEnough.title')}
          message={t('forecast.notEnough.message', { count: history.length })}
          action={{ label: t('forecast.notEnough.action'), onPress: () => navigation.navigate('Plans', { sku }) }}
        />
      )}
      {history.length > 0 && <ForecastChart figures={figures} />}
      {isPhone && horizons}
    </Card>
  );
}
