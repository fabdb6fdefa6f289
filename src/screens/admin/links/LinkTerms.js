import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { formatMonth } from '../../../utils/format';
import { ListedSkusSheet } from './ListedSkusSheet';
import { Sight } from './Sight';

/** What an open link or invitation holds, with a way to change each part that is this side's. */
export function LinkTerms({ link: { id, side, state, products, sharing, continues, waiting } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showingSkus, setShowingSkus] = useState(false);
  const change = (part) => () => navigation.navigate('LinkTerms', { id, part });
  const skus = {
    icon: 'cube-outline',
    title: t('links.skus.title'),
    detail: t('links.skuCount', { count: products.length }),
  };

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
          <RowCard {...skus} onPress={change('skus')} />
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
          {state === 'active' && (
            <RowCard {...skus} onPress={products.length > 0 ? () => setShowingSkus(true) : undefined} />
          )}
          <RowCard
            icon="images-outline"
            title={t('links.sharing.title')}
            detail={t('links.sharing.change')}
            onPress={change('sharing')}
          />
        </>
      )}
      {sharing && <Sight side={side} sharing={sharing} />}
      {showingSkus && <ListedSkusSheet products={products} onClose={() => setShowingSkus(false)} />}
    </Section>
  );
}
