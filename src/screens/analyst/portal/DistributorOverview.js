import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasGoneSilent } from '../../../../domain/arrears';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { CoverageCard } from './CoverageCard';
import { DistributorFigures } from './DistributorFigures';
import { SilenceNotice } from './SilenceNotice';

export function DistributorOverview({ distributor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, firstDay, sharesStock, sharesImages } = distributor;

  if (!firstDay) {
    const upload = {
      label: t('reports.empty.action'),
      onPress: () => navigation.navigate('Upload', { distributorId: id }),
    };
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t(`portal.standing.nothingYet.${kind}`)}
        message={t(`portal.overview.empty.${kind}`)}
        action={kind === 'file' && upload}
      />
    );
  }
  const shared = ['counts', sharesStock ? 'stock' : 'noStock', sharesImages ? 'images' : 'noImages'];
  return (
    <>
      {hasGoneSilent(distributor) && <SilenceNotice distributor={distributor} />}
      {kind === 'file' ? (
        <CoverageCard distributor={distributor} />
      ) : (
        <Notice icon="link-outline" message={shared.map((part) => t(`portal.overview.shares.${part}`)).join(' ')} />
      )}
      <DistributorFigures distributor={distributor} />
    </>
  );
}
