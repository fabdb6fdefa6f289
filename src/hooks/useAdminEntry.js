import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { errorText } from '../utils/errorText';

/** Where a mail's link gives the screen the param `admin`, goes on to that organisation's Settings as its admin. */
export function useAdminEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { orgId, role, selectOrg } = useSession();
  const wanted = useRoute().params?.admin;

  function stay(error) {
    navigation.setParams({ admin: undefined });
    toast(error.code === 'not_found' ? t('account.notAdmin') : errorText(t, error), { tone: 'danger' });
  }

  const enter = useEffectEvent(() => {
    if (wanted === orgId && role === 'admin') navigation.popToTop();
    else selectOrg({ orgId: wanted, role: 'admin', landOn: '/settings' }).catch(stay);
  });

  useEffect(() => {
    if (wanted) enter();
  }, [wanted]);
}
