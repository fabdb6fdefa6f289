import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Section } from '../../../components/Section';
import { useLinks } from '../../../hooks/useLinks';
import { LinkCard } from './LinkCard';

const STATE_ORDER = ['active', 'invited', 'declined', 'ended'];

export function LinksSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invite = () => navigation.navigate('InviteToLink');
  const inviteButton = <Button small icon="add" label={t('links.invite.action')} onPress={invite} />;

  return (
    <Loaded query={useLinks()}>
      {({ side: context, links }) => (
        <Section title={t('links.section', { context })} action={links.length > 0 && inviteButton}>
          {STATE_ORDER.flatMap((state) => links.filter((link) => link.state === state)).map((link) => (
            <LinkCard key={link.id} link={link} onPress={() => navigation.navigate('Link', { id: link.id })} />
          ))}
          {links.length === 0 && (
            <Card>
              <EmptyState
                icon="link-outline"
                title={t('links.empty.title')}
                message={t('links.empty.message', { context })}
                action={{ label: t('links.empty.action', { context }), onPress: invite }}
              />
            </Card>
          )}
        </Section>
      )}
    </Loaded>
  );
}
