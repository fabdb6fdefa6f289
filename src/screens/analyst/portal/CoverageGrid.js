import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DataTable } from '../../../components/DataTable';
import { Icon } from '../../../components/Icon';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { RowCard } from '../../../components/RowCard';
import { Touchable } from '../../../components/Touchable';
import { radius, size, space } from '../../../styles/theme';
import { formatMonthName } from '../../../utils/format';
import { MonthCell } from './MonthCell';
import { MonthStrip } from './MonthStrip';
import { standingText } from './standingText';

/** Distributor by month: what is in, and what is owed. */
export function CoverageGrid({ distributors, months, ...list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = ({ id }) => navigation.navigate('Distributor', { id });

  const columns = [
    {
      key: 'name',
      title: t('portal.distributor'),
      flex: 5,
      render: (distributor) => (
        <Touchable onPress={() => open(distributor)} style={styles.name}>
          <NameWithDetail name={distributor.name} detail={standingText(t, distributor)} />
          <Icon name="chevron-forward" size={16} color="outline" />
        </Touchable>
      ),
    },
    ...months.map((month) => ({
      key: month,
      title: formatMonthName(month),
      centred: true,
      render: (distributor) => <MonthCell distributor={distributor} month={month} />,
    })),
  ];

  return (
    <DataTable
      label={t('portal.gridLabel')}
      columns={columns}
      rows={distributors}
      {...list}
      renderCard={(distributor) => (
        <RowCard
          title={distributor.name}
          detail={standingText(t, distributor)}
          onPress={() => open(distributor)}
          footer={<MonthStrip distributor={distributor} months={months} />}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  name: {
    alignItems: 'center',
    borderRadius: radius.input,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'space-between',
    marginLeft: -space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
  },
});
