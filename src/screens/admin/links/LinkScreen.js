import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useLink } from '../../../hooks/useLinks';
import { LinkActions } from './LinkActions';
import { LinkCard } from './LinkCard';
import { LinkTerms } from './LinkTerms';

export function LinkScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen back title={t('links.title')} width="reading">
      <Loaded query={useLink(route.params.id)}>
        {(link) => (
          <>
            <LinkCard link={link} />
            {['invited', 'active'].includes(link.state) && <LinkTerms link={link} />}
            <LinkActions link={link} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
