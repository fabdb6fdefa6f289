import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { FileExportDialog } from '../../../components/FileExportDialog';
import { ListTools } from '../../../components/ListTools';
import { useCatalogueExport } from '../../../hooks/useCatalogue';
import { useLayout } from '../../../hooks/useLayout';
import { useSearch } from '../../../hooks/useSearch';
import { useByName } from '../../../hooks/useSort';

const isActive = (record) => record.active;
const isArchived = (record) => !record.active;

/**
 * A catalogue's `records`, searched by `textOf`. `gaps` names tests for active records that need a look, each of
 * which becomes a filter while any does. Other props are DataTable's.
 */
export function RecordList({ list, records, textOf, gaps, onImport, ...table }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [view, setView] = useState('active');
  const [exporting, setExporting] = useState(false);
  const download = useCatalogueExport(list);
  // Sorted before the search, and so not again at each key.
  const sorted = useByName(records);
  const { query, setQuery, matches } = useSearch(sorted, textOf);
  const views = useMemo(() => {
    const active = matches.filter(isActive);
    const lacking = Object.entries(gaps ?? {}).map(([name, lacks]) => [name, active.filter(lacks)]);
    return { active, ...Object.fromEntries(lacking), archived: matches.filter(isArchived) };
  }, [matches, gaps]);
  const offered = Object.keys(views).filter((name) => !gaps?.[name] || name === view || views[name].length > 0);

  const header = (
    <ListTools
      search={{ label: t(`catalogue.${list}.search`), value: query, onChange: setQuery }}
      actions={
        onImport && (
          <Button
            small
            variant="secondary"
            icon="cloud-upload-outline"
            iconOnly={isPhone}
            label={t('catalogue.import')}
            onPress={onImport}
          />
        )
      }
      exporting={onImport && { onPress: () => setExporting(true) }}
    >
      {offered.map((name) => (
        <Chip
          key={name}
          label={t(`catalogue.views.${name}`, { count: views[name].length })}
          chosen={name === view}
          onPress={() => setView(name)}
        />
      ))}
    </ListTools>
  );
  const emptyView = gaps?.[view] ? 'mended' : view;
  const empty = query ? undefined : (
    <EmptyState
      icon={emptyView === 'mended' ? 'checkmark-circle-outline' : 'archive-outline'}
      tone="neutral"
      {...t(`catalogue.emptyViews.${emptyView}`, { returnObjects: true })}
    />
  );

  return (
    <>
      <DataTable label={t(`catalogue.${list}.title`)} rows={views[view]} {...{ header, empty }} {...table} />
      {exporting && (
        <FileExportDialog
          title={t(`catalogue.${list}.export`)}
          message={t('catalogue.aboutExport')}
          download={download}
          onClose={() => setExporting(false)}
        />
      )}
    </>
  );
}
