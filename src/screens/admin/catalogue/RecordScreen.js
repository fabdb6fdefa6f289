import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useMe } from '../../../hooks/useAccount';
import { useCatalogueRecord } from '../../../hooks/useCatalogue';

/** Shows `children({org, record})` once the record of the route's `id`, if any, and the read it `needs` have loaded. */
export function RecordScreen({ list, needs, children }) {
  const { t } = useTranslation();
  const { id } = useRoute().params ?? {};
  const me = useMe();
  const record = useCatalogueRecord(list, id);
  const waiting = [me, id && record, needs].find((query) => query && !query.data);

  if (!waiting) return children({ org: me.data.org, record: record.data });
  return (
    <Screen back title={t(`catalogue.${list}.${id ? 'edit' : 'new'}`)} width="form">
      <Loaded query={waiting} />
    </Screen>
  );
}
