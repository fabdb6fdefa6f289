import sharp from 'sharp';
import { saveCompanyDetails, saveLogo } from '../../server/features/company/service.js';

// Each `emblem` is a white line drawing on a square of 96.
const COMPANIES = {
  'Brightwell Drinks': {
    address: 'The Old Pump House, Spring Lane\nLeeds LS9 4QD',
    color: '#0284C7',
    emblem: 'M48 20C60 36 68 45 68 56a20 20 0 0 1-40 0C28 45 36 36 48 20Z',
  },
  'Oakhill Pantry': {
    address: '3 Granary Yard\nOtley LS21 7HB',
    color: '#B45309',
    emblem: 'M26 70 54 42M32 64C22 40 42 24 72 24 72 54 56 74 32 64Z',
  },
  'Northgate Distribution': {
    address: 'Unit 12, Northgate Trade Park\nLeeds LS7 2RW',
    color: '#0F766E',
    emblem: 'M28 72V44a20 20 0 0 1 40 0V72M48 72V46M39 55l9-9 9 9',
  },
  'Riverside Wholesale': {
    address: '40 Bargeman Wharf\nLeeds LS10 8EN',
    color: '#4338CA',
    emblem: 'M22 32q13-10 26 0t26 0M22 48q13-10 26 0t26 0M22 64q13-10 26 0t26 0',
  },
};

function drawLogo({ color, emblem }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 96 96">
    <rect width="96" height="96" rx="20" fill="${color}"/>
    <path d="${emblem}" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Gives a sample organisation complete company details and a logo. */
export async function addCompanyDetails(admin) {
  const { name } = admin.actor.org;
  const number = Object.keys(COMPANIES).indexOf(name) + 1;
  const details = {
    legalName: `${name} Ltd`,
    taxId: `GB 000 4821 0${number}`,
    bankAccount: `GB00 SMPL 0000 0031 9268 0${number}`,
    address: COMPANIES[name].address,
  };
  await admin.db.write(() => saveCompanyDetails(admin, details));
  await saveLogo(admin, await drawLogo(COMPANIES[name]));
}
