import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { formatPeriod } from '../../../utils/format';
import { Figures } from './Figures';
import { MissingNotice } from './MissingNotice';
import { PhotoCard } from './PhotoCard';
import { UNFILTERED } from './views';

/** A view with no sales, and the shortest way to one that has some. */
export function NoData({ figures, onNarrow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nearest, filters, missing, photos, headline } = figures;

  function wayOn() {
    if (nearest) {
      const { from, to } = nearest;
      const period = formatPeriod(from, to);
      return [t('dashboard.empty.nearest', { period }), t('period.show', { period }), () => onNarrow({ from, to })];
    }
    return Object.values(filters).some(Boolean)
      ? [t('dashboard.empty.never'), t('dashboard.filters.clear'), () => onNarrow(UNFILTERED)]
      : [t('dashboard.empty.first'), t('dashboard.empty.addFirst'), () => navigation.navigate('Upload')];
  }
  const [message, label, onPress] = wayOn();

  // That outlets which have reported bought none of a SKU is an answer in itself, and is where a gap leads.
  if (filters.sku && headline.distribution.activeOutlets > 0) {
    return (
      <>
        <Notice title={t('dashboard.empty.title')} message={message} action={{ label, onPress }} />
        <Figures figures={figures} onNarrow={onNarrow} />
      </>
    );
  }
  return (
    <>
      <MissingNotice missing={missing} />
      <EmptyState
        icon="stats-chart-outline"
        title={t('dashboard.empty.title')}
        message={message}
        action={{ label, onPress }}
      />
      {photos.total > 0 && <PhotoCard figures={figures} onNarrow={onNarrow} />}
    </>
  );
}
