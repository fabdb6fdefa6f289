import { DashboardScreen } from '../screens/analyst/dashboard/DashboardScreen';
import { ForecastScreen } from '../screens/analyst/forecast/ForecastScreen';
import { NamesScreen } from '../screens/analyst/names/NamesScreen';
import { PlansScreen } from '../screens/analyst/plans/PlansScreen';
import { DistributorScreen } from '../screens/analyst/portal/DistributorScreen';
import { PortalScreen } from '../screens/analyst/portal/PortalScreen';
import { ReportScreen } from '../screens/analyst/reports/ReportScreen';
import { UploadScreen } from '../screens/analyst/reports/UploadScreen';

export const analystMap = {
  tabs: [
    { name: 'Dashboard', path: 'dashboard', icon: 'stats-chart', component: DashboardScreen },
    { name: 'Forecast', path: 'forecast', icon: 'trending-up', component: ForecastScreen },
    { name: 'Plans', path: 'plans', icon: 'calendar', component: PlansScreen },
    { name: 'Portal', path: 'portal', icon: 'file-tray-full', component: PortalScreen },
  ],
  screens: [
    { name: 'Distributor', path: 'portal/distributors/:id', tab: 'Portal', component: DistributorScreen },
    { name: 'Upload', path: 'portal/upload', tab: 'Portal', component: UploadScreen },
    { name: 'Report', path: 'portal/reports/:id', tab: 'Portal', component: ReportScreen },
    { name: 'Names', path: 'portal/chains', tab: 'Portal', component: NamesScreen },
  ],
};
