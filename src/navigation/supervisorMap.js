import { CompanyScreen } from '../screens/company/CompanyScreen';
import { ApprovalScreen } from '../screens/supervisor/approvals/ApprovalScreen';
import { ApprovalsScreen } from '../screens/supervisor/approvals/ApprovalsScreen';
import { ProcurementScreen } from '../screens/supervisor/procurement/ProcurementScreen';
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
    { name: 'Company', path: 'settings/company', tab: 'Settings', component: CompanyScreen },
  ],
};
