import { SUPPLIERS, FILE_DISTRIBUTORS, LINKED_DISTRIBUTORS } from './cast.js';
import { addCatalogueExtras } from './catalogue.js';
import { addCompanyDetails } from './company.js';
import { addFieldDay } from './fieldDay.js';
import { addFileReports } from './fileReports.js';
import { addOrderQueue } from './orderQueue.js';
import { addLinkedDistributor, addSupplier } from './organisations.js';
import { addPastOrders } from './pastOrders.js';
import { addPlans } from './plans.js';
import { addComersAndLeavers } from './users.js';
import { addWarehouse } from './warehouse.js';
import { createWorld } from './world.js';

/** Fills an empty server with an invented trade that runs up to today, all through the real services. */
export async function addSampleTrade(services) {
  const world = createWorld(services);
  const { db } = services;

  const suppliers = {};
  for (const [key, supplier] of Object.entries(SUPPLIERS))
    suppliers[key] = await db.write(() => addSupplier(world, supplier));
  for (const { admin } of Object.values(suppliers)) await addCompanyDetails(admin);
  await addComersAndLeavers(world, suppliers.brightwell.admin);

  for (const cast of LINKED_DISTRIBUTORS) {
    const distributor = await addLinkedDistributor(world, cast, suppliers);
    await addComersAndLeavers(world, distributor.admin);
    await addPastOrders(world, distributor);
    await db.write(() => addWarehouse(world, distributor));
    await db.write(() => addCatalogueExtras(world, distributor));
    await db.write(() => addOrderQueue(world, distributor));
    await addFieldDay(world, distributor);
  }
  for (const cast of FILE_DISTRIBUTORS) await addFileReports(world, cast, suppliers);
  for (const supplier of Object.values(suppliers)) await addPlans(world, supplier);
}
