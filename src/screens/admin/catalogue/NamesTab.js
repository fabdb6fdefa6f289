import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { useArchiving, useCatalogue } from '../../../hooks/useCatalogue';
import { CatalogueTab } from './CatalogueTab';
import { nameColumns } from './columns';

const textOf = (record) => record.name;

/** Chains or photo categories. */
export function NamesTab({ list, onAdd, onRename }) {
  const { t } = useTranslation();
  const archiving = useArchiving(list);

  function renderActions(record) {
    const { name, active } = record;
    return (
      <Row gap="xs">
        <IconButton icon="create-outline" label={t('catalogue.renameOne', { name })} onPress={() => onRename(record)} />
        <IconButton
          icon={active ? 'archive-outline' : 'arrow-undo-outline'}
          label={t(active ? 'catalogue.archiveOne' : 'catalogue.restoreOne', { name })}
          busy={archiving.isPending && archiving.variables === record}
          onPress={() => archiving.mutate(record)}
        />
      </Row>
    );
  }
  const renderCard = (record) => (
    <RowCard
      title={record.name}
      detail={list === 'chains' && t('catalogue.chains.outlets', { count: record.outlets })}
      action={renderActions(record)}
    />
  );

  return (
    <CatalogueTab
      {...{ list, textOf, renderCard, onAdd }}
      query={useCatalogue(list)}
      columns={nameColumns(t, list, renderActions)}
    />
  );
}
