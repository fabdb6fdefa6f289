import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { Notice } from './Notice';

/** Why a refused `permission` ('camera' or 'location') is needed, and the way to allow it on this device. */
export function PermissionNotice({ permission }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'visit.permissions' });
  const { openSettings } = useDevice();
  return (
    <Notice
      tone="warning"
      icon={`${permission}-outline`}
      title={t(`${permission}.title`)}
      message={`${t(`${permission}.why`)} ${t(openSettings ? 'onPhone' : 'inBrowser')}`}
      action={openSettings && { label: t('openSettings'), onPress: openSettings }}
    />
  );
}
