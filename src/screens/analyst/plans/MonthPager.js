import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Select } from '../../../components/Select';
import { formatPeriod } from '../../../utils/format';

export function MonthPager({ view: { pages, home, page, showPage } }) {
  const { t } = useTranslation();
  const options = pages.map(({ from, to }) => {
    const period = formatPeriod(from, to);
    return from === home.from ? { label: t('plans.months.forecast', { period }) } : { value: from, label: period };
  });

  function stepper(step, icon, label) {
    const target = pages[pages.indexOf(page) + step];
    return <IconButton icon={icon} label={label} disabled={!target} onPress={() => showPage(target.from)} />;
  }

  return (
    <Row gap={null}>
      {stepper(-1, 'chevron-back', t('plans.months.earlier'))}
      <Select
        chip
        label={t('plans.months.label')}
        text={formatPeriod(page.from, page.to)}
        options={options}
        value={page === home ? undefined : page.from}
        onChange={showPage}
      />
      {stepper(1, 'chevron-forward', t('plans.months.later'))}
    </Row>
  );
}
