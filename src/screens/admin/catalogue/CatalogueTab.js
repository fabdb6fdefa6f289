import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { LIST_ICONS } from './lists';
import { RecordList } from './RecordList';

/** The tab of one `list`, whose read is `query`. `hasFiles` offers import and export; the rest is RecordList's. */
export function CatalogueTab({ list, query, onAdd, hasFiles, ...table }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onImport = hasFiles && (() => navigation.navigate('Import', { kind: list }));

  return (
    <Loaded query={query}>
      {({ [list]: records }) =>
        records.length > 0 ? (
          <RecordList {...{ list, records, onImport }} {...table} />
        ) : (
          <EmptyState
            icon={LIST_ICONS[list]}
            title={t(`catalogue.${list}.emptyTitle`)}
            message={t(`catalogue.${list}.emptyMessage`)}
            action={{ label: t(`catalogue.${list}.addFirst`), onPress: onAdd }}
            otherAction={
              hasFiles && { label: t('catalogue.importFirst'), icon: 'cloud-upload-outline', onPress: onImport }
            }
          />
        )
      }
    </Loaded>
  );
}
