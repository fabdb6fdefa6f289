import { useTranslation } from 'react-i18next';
import { monthOf } from '../../../../domain/calendar';
import { spanAround } from '../../../../domain/weeks';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { NameFilter } from '../../../components/NameFilter';
import { NothingLeft } from '../../../components/NothingLeft';
import { PhotoGrid } from '../../../components/PhotoGrid';
import { Select } from '../../../components/Select';
import { Text } from '../../../components/Text';
import { useAgentPhotos } from '../../../hooks/useTeam';
import { formatDay, formatMonth, formatWeekday } from '../../../utils/format';
import { ChainFilter } from './ChainFilter';
import { captioned } from './wording';

const NO_FILTERS = { span: undefined, categoryId: undefined, chainId: undefined };

/** `date` is the day chosen on the agent's page, which a `span` narrows the photos around. */
export function AgentPhotos({ agentId, date, filters: { span, categoryId, chainId }, onChange, onPlan }) {
  const { t } = useTranslation();
  const { query, loadMore } = useAgentPhotos(agentId, { span, date: span && date, categoryId, chainId });
  const isNarrowed = Boolean(span || categoryId || chainId);
  const showAll = () => onChange(NO_FILTERS);
  const spans = [
    { value: undefined, label: t('team.photos.allDays') },
    { value: 'day', label: formatWeekday(date) },
    { value: 'week', label: t('team.weekOf', { day: formatDay(spanAround('week', date).from) }) },
    { value: 'month', label: formatMonth(monthOf(date), 'long') },
  ];

  const renderHeader = ({ categories, chains, total }) => (
    <>
      <ChipRow>
        <NameFilter
          label={t('team.photos.category')}
          all={t('team.photos.allCategories')}
          choices={categories}
          value={categoryId}
          onChange={(id) => onChange({ categoryId: id })}
        />
        <ChainFilter chains={chains} value={chainId} onChange={(id) => onChange({ chainId: id })} />
        <Select
          chip
          label={t('team.photos.days')}
          options={spans}
          value={span}
          onChange={(chosen) => onChange({ span: chosen })}
        />
      </ChipRow>
      <Text variant="label" aria-live="polite">
        {t('team.photos.count', { count: total })}
      </Text>
    </>
  );

  const renderPhotos = (photos) =>
    photos.total > 0 || isNarrowed ? (
      <PhotoGrid
        photos={photos.items.map((photo) => captioned(t, photo))}
        total={photos.total}
        header={renderHeader(photos)}
        empty={<NothingLeft icon="images-outline" title={t('team.photos.noMatch')} onClear={showAll} />}
        onEndReached={loadMore}
      />
    ) : (
      <EmptyState
        icon="images-outline"
        {...t('team.photos.empty', { returnObjects: true })}
        action={{ label: t('team.photos.plan'), onPress: onPlan }}
      />
    );

  return (
    <Loaded query={query} onClear={isNarrowed && showAll}>
      {renderPhotos}
    </Loaded>
  );
}
