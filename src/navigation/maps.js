import { AccountScreen } from '../screens/auth/AccountScreen';
import { NewOrganisationScreen } from '../screens/auth/NewOrganisationScreen';
import { OrganisationsScreen } from '../screens/auth/OrganisationsScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';

// A map lists what one kind of user can open: `tabs` of {name, path, icon, component},
// and `screens` of {name, path, tab, component} that stack over them.
// A browser downloads only the map of the role in use.
const ROLE_MAPS = {
  agent: async () => (await import('./agentMap')).agentMap,
  supervisor: async () => (await import('./supervisorMap')).supervisorMap,
  analyst: async () => (await import('./analystMap')).analystMap,
  admin: async () => (await import('./adminMap')).adminMap,
};

const ACCOUNT_SCREENS = [
  { name: 'Account', path: 'account', component: AccountScreen },
  { name: 'NewOrganisation', path: 'organisations/new', component: NewOrganisationScreen },
];

const SIGNED_OUT = { screens: [{ name: 'Welcome', path: '', component: WelcomeScreen }] };
const CHOOSING = { screens: [{ name: 'Organisations', path: 'organisations', component: OrganisationsScreen }] };

export async function loadMap({ personId, role }) {
  if (!personId) return SIGNED_OUT;
  const map = role ? await ROLE_MAPS[role]() : CHOOSING;
  return { ...map, screens: [...map.screens, ...ACCOUNT_SCREENS] };
}
