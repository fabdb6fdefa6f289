import { AccountScreen } from '../screens/auth/AccountScreen';
import { NewOrganisationScreen } from '../screens/auth/NewOrganisationScreen';
import { OrganisationsScreen } from '../screens/auth/OrganisationsScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { adminMap } from './adminMap';
import { agentMap } from './agentMap';
import { analystMap } from './analystMap';
import { supervisorMap } from './supervisorMap';

// A map lists what one kind of user can open: `tabs` of {name, path, icon, component},
// and `screens` of {name, path, tab, component} that stack over them.
const ROLE_MAPS = { agent: agentMap, supervisor: supervisorMap, analyst: analystMap, admin: adminMap };

const ACCOUNT_SCREENS = [
  { name: 'Account', path: 'account', component: AccountScreen },
  { name: 'NewOrganisation', path: 'organisations/new', component: NewOrganisationScreen },
];

const SIGNED_OUT = { screens: [{ name: 'Welcome', path: '', component: WelcomeScreen }] };
const CHOOSING = { screens: [{ name: 'Organisations', path: 'organisations', component: OrganisationsScreen }] };

export function mapFor({ personId, role }) {
  if (!personId) return SIGNED_OUT;
  const map = ROLE_MAPS[role] ?? CHOOSING;
  return { ...map, screens: [...map.screens, ...ACCOUNT_SCREENS] };
}
