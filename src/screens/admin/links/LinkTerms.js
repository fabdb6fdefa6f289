import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { useLayout } from '../../../hooks/useLayout';
import { formatMonth } from '../../../utils/format';
import { ListedSkus } from './ListedSkus';
import { Sight } from './Sight';

/** What an open link or invitation holds, with a way to change each part that is this side's. */
export function LinkTerms({ link: { id, side, state, products, sharing, continues, waiting } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const change = (part) => () => navigation.navigate('LinkTerms', { id, part });

  return (
    <Section title={t('links.terms')}>
      {waiting > 0 && (
        <Notice
          tone="warning"
          icon="git-merge-outline"
          message={t('links.matches.waiting', { count: waiting })}
          action={{ label: t('links.matches.review'), onPress: change('matches') }}
        />
      )}
      {side === 'supplier' ? (
        <>
          <ListedSkus products={products} onChange={change('skus')} />
          <RowCard
            icon="document-text-outline"
            title={t('links.handover.title')}
            detail={
              continues
                ? t('links.handover.summary', { name: continues.name, month: formatMonth(continues.endMonth) })
                : t('links.handover.noneSummary')
            }
            onPress={change('handover')}
          />
        </>
      ) : (
        <>
          {state === 'active' && <ListedSkus products={products} />}
          <RowCard
            icon="images-outline"
            title={t('links.sharing.title')}
            detail={t('links.sharing.change')}
            onPress={change('sharing')}
          />
        </>
      )}
      {sharing && <Sight side={side} sharing={sharing} columns={isPhone ? 1 : 2} />}
    </Section>
  );
}
