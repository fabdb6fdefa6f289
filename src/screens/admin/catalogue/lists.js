export const LIST_ICONS = {
  products: 'cube-outline',
  outlets: 'storefront-outline',
  chains: 'git-network-outline',
  categories: 'camera-outline',
};

// Only a distributor's agents take photos.
export const listsOf = (orgKind) =>
  Object.keys(LIST_ICONS).filter((list) => list !== 'categories' || orgKind === 'distributor');
