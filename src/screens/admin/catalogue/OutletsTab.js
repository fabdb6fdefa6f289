import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutletCatalogue } from '../../../hooks/useCatalogue';
import { CatalogueTab } from './CatalogueTab';
import { outletColumns } from './columns';
import { OutletCard } from './OutletCard';

// Routes and check-ins need a position; a supplier's figures do not.
const GAPS = {
  distributor: { withoutPosition: (outlet) => outlet.lat === null },
  supplier: { withoutDistributor: (outlet) => !outlet.distributorId, listedClosed: (outlet) => outlet.listedClosed },
};

const textOf = ({ name, address, code, chain, distributor }) => [name, address, code, chain, distributor].join('|');

export function OutletsTab({ org: { kind }, list, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columns = useMemo(() => outletColumns(t, { kind }), [t, kind]);
  const open = useCallback(({ id }) => navigation.navigate('Outlet', { id }), [navigation]);

  return (
    <CatalogueTab
      {...{ list, onAdd, columns, textOf }}
      hasFiles
      query={useOutletCatalogue()}
      gaps={GAPS[kind]}
      renderCard={(outlet) => <OutletCard outlet={outlet} onPress={open} />}
      onPressRow={open}
    />
  );
}
