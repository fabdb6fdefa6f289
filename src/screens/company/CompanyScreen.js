import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useCompany } from '../../hooks/useCompany';
import { CompanyForm } from './CompanyForm';

/** The supervisor's Settings tab, and as the route 'Company' a screen that leads back once it is saved. */
export function CompanyScreen({ route }) {
  const { t } = useTranslation();
  const query = useCompany();
  const back = route.name === 'Company';
  const frame = { back, width: 'form', title: t(back ? 'company.title' : 'tabs.Settings') };

  if (query.data) return <CompanyForm query={query} frame={frame} />;
  return (
    <Screen {...frame}>
      <Loaded query={query} />
    </Screen>
  );
}
