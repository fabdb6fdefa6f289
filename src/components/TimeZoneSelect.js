import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegions } from '../hooks/useAccount';
import { Select } from './Select';

const readable = (timeZone) => timeZone.replace(/_/g, ' ').replace(/\//g, ' / ');

export function TimeZoneSelect({ value, onChange, error }) {
  const { t } = useTranslation();
  const { data } = useRegions();
  const options = useMemo(
    () => (data?.timeZones ?? []).map((zone) => ({ value: zone, label: readable(zone) })),
    [data],
  );
  return (
    <Select
      searchable
      label={t('account.create.timeZone')}
      hint={t('account.create.timeZoneHint')}
      text={value && readable(value)}
      {...{ options, value, onChange, error }}
    />
  );
}
