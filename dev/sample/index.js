import { addOrganisation } from './actors.js';

export async function addSampleTrade(services) {
  const ctx = { ...services, now: services.clock() };
  const place = { timeZone: 'Europe/London', currency: 'GBP' };
  await ctx.db.write(() =>
    addOrganisation(ctx, {
      email: 'marta.reyes@brightwell.example',
      name: 'Brightwell Drinks',
      kind: 'supplier',
      ...place,
    }),
  );
}
