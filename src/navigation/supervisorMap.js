import { CompanyScreen } from '../screens/company/CompanyScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ApprovalScreen } from '../screens/supervisor/approvals/ApprovalScreen';
import { ApprovalsScreen } from '../screens/supervisor/approvals/ApprovalsScreen';
import { MovementsScreen } from '../screens/supervisor/procurement/MovementsScreen';
import { ProcurementScreen } from '../screens/supervisor/procurement/ProcurementScreen';
import { PurchaseOrderScreen } from '../screens/supervisor/procurement/PurchaseOrderScreen';
import { PlanRouteScreen } from '../screens/supervisor/routes/PlanRouteScreen';
import { AgentScreen } from '../screens/supervisor/team/AgentScreen';
import { TeamScreen } from '../screens/supervisor/team/TeamScreen';

export const supervisorMap = {
  tabs: [
    { name: 'Team', path: 'team', icon: 'people', component: TeamScreen },
    { name: 'Approvals', path: 'approvals', icon: 'checkmark-done-circle', component: ApprovalsScreen },
    { name: 'Procurement', path: 'procurement', icon: 'cube', component: ProcurementScreen },
    { name: 'Settings', path: 'settings', icon: 'settings', component: CompanyScreen },
  ],
  screens: [
    { name: 'Agent', path: 'team/:id', tab: 'Team', component: AgentScreen },
    { name: 'PlanRoute', path: 'team/:id/route', tab: 'Team', component: PlanRouteScreen },
    { name: 'Approval', path: 'approvals/:id', tab: 'Approvals', component: ApprovalScreen },
    { name: 'PurchaseOrder', path: 'procurement/orders/:id', tab: 'Procurement', component: PurchaseOrderScreen },
    { name: 'Movements', path: 'procurement/stock/:id', tab: 'Procurement', component: MovementsScreen },
    { name: 'Import', path: 'procurement/import/:kind(stock)', tab: 'Procurement', component: ImportScreen },
    { name: 'Company', path: 'settings/company', tab: 'Settings', component: CompanyScreen },
  ],
};
