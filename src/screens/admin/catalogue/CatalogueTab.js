import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { RecordList } from './RecordList';

/** The screen of one `list`, whose read is `query`. `hasFiles` offers import and export; the rest is RecordList's. */
export function CatalogueTab({ frame, list, query, icon, onAdd, hasFiles, children, ...table }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onImport = hasFiles && (() => navigation.navigate('Import', { kind: list }));
  const add = query.data?.[list].length > 0 && (
    <Button small icon="add" label={t(`catalogue.${list}.add`)} onPress={onAdd} />
  );

  return (
    <Screen {...frame} actions={add}>
      <Loaded query={query}>
        {({ [list]: records }) =>
          records.length > 0 ? (
            <RecordList {...{ list, records, onImport }} {...table} />
          ) : (
            <EmptyState
              icon={icon}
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
      {children}
    </Screen>
  );
}
