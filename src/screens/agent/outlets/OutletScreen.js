import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { FooterButtons } from '../../../components/FooterButtons';
import { Screen } from '../../../components/Screen';
import { useRecord } from '../../../hooks/useRecords';
import { useTodayRoute } from '../../../hooks/useToday';
import { useVisitAt } from '../../../hooks/useVisit';
import { MissingOutlet } from './MissingOutlet';
import { OutletFacts } from './OutletFacts';
import { OutletHistory } from './OutletHistory';

const HISTORY_SHOWN = 10;

export function OutletScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const outlet = useRecord('outlet', id);
  const { outletIds, addStop } = useTodayRoute();
  const visited = Boolean(useVisitAt(id)?.checkInAt);
  if (!outlet) return <MissingOutlet />;

  const edit = () => navigation.navigate('EditOutlet', { id });
  const footer = (
    <FooterButtons>
      {!visited && !outletIds.includes(id) && (
        <Button variant="secondary" label={t('outlets.addToRoute')} onPress={() => addStop(outlet)} />
      )}
      <Column grow>
        <Button
          label={t(visited ? 'outlets.openVisit' : 'outlets.startVisit')}
          onPress={() => navigation.navigate('Visit', { outletId: id }, { pop: true })}
        />
      </Column>
    </FooterButtons>
  );

  return (
    <Screen
      back
      title={t('outlets.one')}
      width="reading"
      actions={
        outlet.active && <Button small variant="quiet" icon="create-outline" label={t('actions.edit')} onPress={edit} />
      }
      footer={(outlet.active || visited) && footer}
    >
      {!outlet.active && <Notice tone="warning" message={t('outlets.archivedNotice')} />}
      <ErrorNotice error={outlet.syncError} />
      <OutletFacts outlet={outlet} />
      <OutletHistory outletId={id} limit={HISTORY_SHOWN} />
    </Screen>
  );
}
