export const ROLES_BY_KIND = {
  distributor: ['agent', 'supervisor', 'admin'],
  supplier: ['analyst', 'admin'],
};

export const ORG_KINDS = Object.keys(ROLES_BY_KIND);
export const ROLES = [...new Set(Object.values(ROLES_BY_KIND).flat())];

/** The working role that an organisation's founder gets beside admin. */
export const FOUNDER_ROLE = { distributor: 'supervisor', supplier: 'analyst' };

const PERMISSIONS = {
  member: ROLES,
  analyse: ['analyst'],
  administer: ['admin'],
  supervise: ['supervisor'],
  sell: ['agent'],
  readRoutes: ['agent', 'supervisor'],
  handleOrders: ['agent', 'supervisor'],
  editCompany: ['admin', 'supervisor'],
};

export const isPermission = (permission) => Object.hasOwn(PERMISSIONS, permission);
export const can = (role, permission) => PERMISSIONS[permission].includes(role);
