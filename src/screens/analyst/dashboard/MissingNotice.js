import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { distributorMonths } from './wording';

const uploadFor = ({ id, months }) => ({ distributorId: id, ...(months.length === 1 && { month: months[0].month }) });

export function MissingNotice({ missing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (missing.length === 0) return null;

  const upload = () => navigation.navigate('Upload', missing.length === 1 ? uploadFor(missing[0]) : {});
  return (
    <Notice
      tone="warning"
      message={t('dashboard.missing.message', { names: distributorMonths(t, missing) })}
      action={{ label: t('dashboard.missing.upload'), onPress: upload }}
    />
  );
}
