import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../components/Grid';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { useLayout } from '../../hooks/useLayout';
import { LIST_ICONS, listsOf } from './catalogue/lists';

export function SettingsGroups({ kind, counts, company }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const lists = listsOf(kind);
  const columns = useLayout().isPhone ? 1 : 2;
  const active = t('settings.users.active', { count: counts.users });

  return (
    <>
      <Section title={t('settings.organisation.section')}>
        <Grid columns={columns}>
          <RowCard
            icon="people-outline"
            title={t('users.title')}
            detail={counts.invited > 0 ? t('settings.users.withInvited', { active, count: counts.invited }) : active}
            onPress={() => navigate('Users')}
          />
          <RowCard
            icon="document-text-outline"
            title={t('company.title')}
            detail={t(company.complete ? 'settings.company.complete' : 'settings.company.incomplete', {
              context: kind,
            })}
            onPress={() => navigate('Company')}
          />
        </Grid>
      </Section>
      <Section title={t('settings.catalogues.title')}>
        <Grid columns={lists.length % columns === 0 ? columns : lists.length}>
          {lists.map((tab) => (
            <RowCard
              key={tab}
              icon={LIST_ICONS[tab]}
              title={t(`settings.catalogues.${tab}`)}
              detail={t('settings.catalogues.count', { count: counts[tab] })}
              onPress={() => navigate('Catalogues', { tab })}
            />
          ))}
        </Grid>
      </Section>
    </>
  );
}
