export const company = {
  title: 'Company details',
  lead: 'These are printed on every new document. Earlier documents keep what they were printed with.',
  incomplete: 'No document can be made until all four details are filled in. The logo is optional.',
  needed: 'Documents need this.',
  fields: { legalName: 'Legal name', taxId: 'Tax ID', bankAccount: 'Bank account', address: 'Address' },
  hints: { bankAccount: 'An IBAN, or the bank and the account number.' },
  preview: 'Preview a document',
  saved: 'Company details saved',
  unprintable: {
    saved: 'Saved, but documents cannot print {{characters}}',
    title: 'Documents cannot print {{characters}}',
    message: 'Each such character is printed as its Unicode number. Use a Latin spelling if you have one.',
  },
  logo: {
    label: 'Logo',
    current: 'Your logo',
    add: 'Add a logo',
    change: 'Change the logo',
    types: 'PNG, JPEG or WebP, up to {{imageMegabytes}} MB',
    remove: 'Remove the logo',
    saved: 'Logo saved',
    question: {
      title: 'Remove the logo?',
      message: 'New documents will be printed without one.',
      confirmLabel: 'Remove',
    },
  },
};
