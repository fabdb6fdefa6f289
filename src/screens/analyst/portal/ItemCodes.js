import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { useItemCodes } from '../../../hooks/useDistributors';
import { ItemCodeTable } from './ItemCodeTable';

export function ItemCodes({ distributor: { id } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Loaded query={useItemCodes(id)}>
      {({ codes }) =>
        codes.length > 0 ? (
          <ItemCodeTable distributorId={id} codes={codes} />
        ) : (
          <EmptyState
            icon="pricetags-outline"
            title={t('portal.codes.empty')}
            message={t('portal.codes.emptyMessage')}
            action={{
              label: t('reports.upload.title'),
              onPress: () => navigation.navigate('Upload', { distributorId: id }),
            }}
          />
        )
      }
    </Loaded>
  );
}
