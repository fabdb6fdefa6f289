import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';

/** Why no position was found, and what to do. Nothing while `problem` is empty. */
export function LocationNotice({ problem }) {
  const { t } = useTranslation();
  if (!problem) return null;
  if (problem === 'denied') return <PermissionNotice permission="location" />;
  return <Notice tone="warning" icon="location-outline" {...t(`visit.position.${problem}`, { returnObjects: true })} />;
}
