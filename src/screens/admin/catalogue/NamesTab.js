import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { useArchiving, useCatalogue } from '../../../hooks/useCatalogue';
import { CatalogueTab } from './CatalogueTab';
import { nameColumns } from './columns';
import { LIST_ICONS } from './lists';
import { NameDialog } from './NameDialog';

const textOf = (record) => record.name;

/** Chains or photo categories. */
export function NamesTab({ frame, list }) {
  const { t } = useTranslation();
  const archiving = useArchiving(list);
  const [edited, setEdited] = useState(null);

  function renderActions(record) {
    const { name, active } = record;
    return (
      <Row gap="xs">
        <IconButton
          icon="create-outline"
          label={t('catalogue.renameOne', { name })}
          onPress={() => setEdited(record)}
        />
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
      {...{ list, textOf, renderCard }}
      frame={{ ...frame, width: 'reading' }}
      icon={LIST_ICONS[list]}
      query={useCatalogue(list)}
      columns={nameColumns(t, list, renderActions)}
      onAdd={() => setEdited({ name: '' })}
    >
      {edited && <NameDialog list={list} icon={LIST_ICONS[list]} record={edited} onClose={() => setEdited(null)} />}
    </CatalogueTab>
  );
}
