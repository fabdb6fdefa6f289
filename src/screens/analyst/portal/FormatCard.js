import { useTranslation } from 'react-i18next';
import { REPORT_TABLES } from '../../../../domain/tables/reportTables';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { formatSummary } from '../../../components/import/settingText';
import { Table } from '../../../components/Table';
import { useFeedback } from '../../../context/FeedbackContext';
import { useForgetFormat } from '../../../hooks/useDistributors';

/** How a distributor's files of one `kind` are read. */
export function FormatCard({ distributorId, kind, format }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const forget = useForgetFormat(distributorId);
  const title = t(`reports.kinds.${kind}`);
  const rows = Object.keys(REPORT_TABLES[kind].fields)
    .map((id) => ({ id, heading: format.columns?.[id] }))
    .filter(({ heading }) => heading);
  const columns = [
    { key: 'id', title: t('portal.formats.field'), render: ({ id }) => t(`importing.fields.${id}`) },
    { key: 'heading', title: t('portal.formats.heading') },
  ];

  async function askToForget() {
    const question = t('portal.formats.forget', { returnObjects: true });
    if (await confirm({ ...question, confirmLabel: t('portal.forget'), tone: 'danger' })) forget.mutate(kind);
  }

  return (
    <Card
      title={title}
      note={formatSummary(t, format)}
      action={<Button small variant="quiet" label={t('portal.forget')} busy={forget.isPending} onPress={askToForget} />}
    >
      <Table label={title} columns={columns} rows={rows} />
    </Card>
  );
}
