import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/errorText';
import { Button } from '../Button';
import { Card } from '../Card';
import { DownloadButton } from '../DownloadButton';
import { Option } from '../Option';
import { Row } from '../Row';
import { Table } from '../Table';
import { Text } from '../Text';

const FIRST_ROWS = 5;

/** The first `rows` of the `count` that cannot be read, a download of them all from `path`, and the choice to skip them. */
export function BadRows({ count, rows, path, params, skipped, onSkip }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const title = t('importing.badRows.title', { count });
  const columns = [
    { key: 'row', title: t('importing.badRows.row'), width: 64 },
    {
      key: 'cause',
      title: t('importing.badRows.cause'),
      render: (problem) => <Text variant="small">{errorText(t, problem)}</Text>,
    },
  ];

  return (
    <Card title={title} note={t('importing.badRows.note', { count })}>
      <Table label={title} columns={columns} rows={rows} keyOf={({ row }) => row} limit={limit} />
      <Row wrap>
        <DownloadButton path={path} params={params} label={t('importing.badRows.download')} />
        {rows.length > limit && (
          <Button
            small
            variant="quiet"
            label={t('importing.badRows.more', { count: rows.length - limit })}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </Row>
      <Option label={t('importing.badRows.skip', { count })} value={skipped} onChange={onSkip} />
    </Card>
  );
}
