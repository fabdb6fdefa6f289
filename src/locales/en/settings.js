// A key that ends in _supplier or _distributor is the text for that kind of organisation.
export const settings = {
  about: '{{kind}} · {{currency}} · {{place}}\u00a0time',
  organisation: {
    section: 'Organisation',
    edit: 'Edit name and time zone',
    title: 'Name and time zone',
    message: 'Past sales keep their day.',
    saved: 'Changes saved',
  },
  users: {
    active_one: '{{count, number}} active user',
    active_other: '{{count, number}} active users',
    withInvited: '{{active}} · {{count, number}} invited',
  },
  company: {
    complete: 'Ready for documents',
    complete_supplier: 'Complete',
    incomplete: 'Not complete yet',
    incomplete_supplier: 'Optional',
  },
  catalogues: {
    title: 'Catalogues',
    products: 'Products',
    outlets: 'Outlets',
    chains: 'Chains',
    categories: 'Photo categories',
    count_zero: 'None yet',
    count_one: '{{count, number}} in use',
    count_other: '{{count, number}} in use',
  },
  checklist: {
    title: 'Get started',
    progress: '{{done}} of {{total}} done',
    hide: 'Hide the checklist',
    hideQuestion: {
      title: 'Hide the checklist?',
      message: 'It goes for good, for every admin. Each step can still be done from Settings.',
      confirmLabel: 'Hide',
    },
    done: 'Done',
    products: {
      title: 'Bring in your products',
      detail_distributor: 'Import a spreadsheet, or link a supplier below to get theirs.',
      detail_supplier: 'Import a spreadsheet of your SKUs, or add them one by one.',
    },
    outlets: { title: 'Bring in your outlets', detail: 'The shops that your agents visit.' },
    company: { title: 'Fill in your company details', detail: 'Needed to approve orders.' },
    distributors: {
      title: 'Bring in a distributor',
      detail: 'Link one that uses Shelfward. An analyst adds those that send spreadsheets, in the Portal.',
    },
    team: {
      title: 'Invite your team',
      detail_distributor: 'Agents take orders, and supervisors approve them.',
      detail_supplier: 'Analysts follow sales, forecast and plan production.',
    },
  },
};
