import { useTranslation } from 'react-i18next';
import { useLayout } from '../hooks/useLayout';
import { Button } from './Button';

/** Exports a whole screen, from its header. A list's own export stands beside its search, in ListTools. */
export function HeaderExport({ onPress }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  return (
    <Button
      small
      variant={isPhone ? 'plain' : 'secondary'}
      icon="download-outline"
      iconOnly={isPhone}
      label={t('actions.export')}
      onPress={onPress}
    />
  );
}
