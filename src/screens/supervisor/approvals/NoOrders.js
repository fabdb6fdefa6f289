import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useViewParams } from '../../../hooks/useViewParams';

const LOOKS = {
  first: { icon: 'receipt-outline' },
  waiting: { icon: 'checkmark-done-outline', tone: 'success', leadsTo: 'toDeliver' },
  toDeliver: { icon: 'cube-outline', leadsTo: 'past' },
  past: { icon: 'time-outline', leadsTo: 'waiting' },
};

export function NoOrders({ view, overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [, change] = useViewParams();
  const kind = overview.firstMonth || overview.counts.waiting > 0 ? view : 'first';
  const { leadsTo, ...look } = LOOKS[kind];
  const { title, message, action: label } = t(`approvals.empty.${kind}`, { returnObjects: true });
  const onPress = () => (leadsTo ? change({ view: leadsTo }) : navigation.navigate('Team'));
  return <EmptyState {...look} title={title} message={message} action={{ label, onPress }} />;
}
