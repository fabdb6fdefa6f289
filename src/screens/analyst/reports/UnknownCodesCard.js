import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Notice } from '../../../components/Notice';
import { Option } from '../../../components/Option';
import { Row } from '../../../components/Row';
import { Table } from '../../../components/Table';
import { formatNumber } from '../../../utils/format';
import { UnknownCodesSheet } from './UnknownCodesSheet';

const CODES_IN_SIGHT = 3;

export function UnknownCodesCard({ report, addAll, onAddAll }) {
  const { t } = useTranslation();
  const [reviewing, setReviewing] = useState(false);
  const { unknownCount: count, unknownCodes } = report.preview;
  const undecided = unknownCodes.filter(({ action }) => !action);
  const lookalikes = undecided.filter(({ suggestions }) => suggestions.length > 0).length;
  const title = t('reports.codes.title', { count });
  const columns = [
    {
      key: 'code',
      title: t('reports.codes.inFile'),
      render: ({ code, name }) => <NameWithDetail name={name || code} detail={name && code} />,
    },
    { key: 'qty', title: t('measures.units'), numeric: true, width: 88, render: ({ qty }) => formatNumber(qty) },
  ];

  return (
    <Card title={title} note={t('reports.codes.note', { count })}>
      {count > 0 && <Option label={t('reports.codes.addAll', { count })} value={addAll} onChange={onAddAll} />}
      {lookalikes > 0 && <Notice message={t('reports.codes.lookalikes', { count: lookalikes })} />}
      {undecided.length > 0 && (
        <Table label={title} columns={columns} rows={undecided} keyOf={({ code }) => code} pageSize={CODES_IN_SIGHT} />
      )}
      <Row>
        <Button
          small
          variant="secondary"
          icon="git-compare-outline"
          label={t('reports.codes.review', { count })}
          onPress={() => setReviewing(true)}
        />
      </Row>
      {reviewing && <UnknownCodesSheet report={report} onClose={() => setReviewing(false)} />}
    </Card>
  );
}
