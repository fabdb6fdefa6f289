import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { RowCard } from '../../../components/RowCard';
import { formatMetres, joinFacts } from '../../../utils/format';

export function DuplicateDialog({ matches, onOpen, onSave, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'outlets.duplicate' });
  return (
    <Dialog
      icon="copy-outline"
      tone="warning"
      title={t('title')}
      message={t('message', { count: matches.length })}
      action={{ label: t('saveAnyway'), onPress: onSave }}
      cancelLabel={t('back')}
      onClose={onClose}
    >
      {matches.map(({ outlet, metres }) => (
        <RowCard
          key={outlet.id}
          title={outlet.name}
          detail={joinFacts(
            outlet.address,
            metres !== null && t('away', { distance: formatMetres(metres) }),
            !outlet.active && t('archived'),
          )}
          onPress={() => onOpen(outlet)}
        />
      ))}
    </Dialog>
  );
}
