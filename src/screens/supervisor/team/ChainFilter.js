import { useTranslation } from 'react-i18next';
import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { NameFilter } from '../../../components/NameFilter';

export function ChainFilter({ chains, value, onChange }) {
  const { t } = useTranslation();
  const choices = [...chains, { id: NO_CHAIN, name: t('team.photos.noChain') }];
  return (
    <NameFilter label={t('team.photos.chain')} all={t('team.photos.allChains')} {...{ choices, value, onChange }} />
  );
}
