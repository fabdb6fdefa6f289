import { addPlanningSupplier, IN_APRIL, storedPlans } from '../support/plans.js';
import { expect, expectAccessible, openAs, PHONE, test } from './support/fixtures.js';

test.use({ serverOptions: { now: IN_APRIL }, permissions: ['clipboard-read', 'clipboard-write'] });

const planCell = (page, sku, month) => page.getByLabel(`Plan for ${sku}, ${month} 2026`);
const rowOf = (page, sku) => page.getByRole('row').filter({ hasText: sku });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const expectStored = (analyst, plans) => expect.poll(() => storedPlans(analyst)).toEqual(plans);

/** Presses the keys that are named, and types the rest. */
async function keys(page, ...strokes) {
  for (const stroke of strokes) await page.keyboard[/^[A-Z]/.test(stroke) ? 'press' : 'type'](stroke);
}

async function paste(page, text) {
  await page.evaluate((block) => navigator.clipboard.writeText(block), text);
  await keys(page, 'ControlOrMeta+v');
}

test('a planner types, pastes and fills the grid, and takes it back', async ({ page, server }) => {
  const { analyst } = await addPlanningSupplier(server, { unsold: 200 });
  await openAs(page, analyst, '/plans');

  await planCell(page, 'COLA', 'Apr').click();
  await keys(page, '100', 'Tab', '1,200', 'Enter', '55', 'ArrowUp', '9', 'Escape', 'ArrowLeft');
  await expect(planCell(page, 'COLA', 'Apr')).toBeFocused();
  await expect(rowOf(page, 'COLA')).toContainText('−21');
  const typed = { 'COLA 2026-04': 100, 'COLA 2026-05': 1200, 'TEA 2026-05': 55 };
  await expectStored(analyst, typed);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await keys(page, 'Shift+Tab', '20', 'Tab');
  await expect(rowOf(page, 'COLA')).toContainText('934Short in Apr');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Cases' }).click();
  await expect(page.getByText('TEA has no case size')).toBeVisible();
  await planCell(page, 'U001', 'Jun').click();
  await paste(page, '1,000\t2.5\r\n\t3\r\n');
  await expect(page.getByText('Pasted 4 cells. They run on to Jul 2026.')).toBeVisible();
  await expectStored(analyst, { ...typed, 'U001 2026-06': 6000, 'U001 2026-07': 15, 'U002 2026-07': 18 });
  await keys(page, 'ControlOrMeta+z');
  await expectStored(analyst, typed);

  await keys(page, ...Array(60).fill('Enter'));
  await expect(planCell(page, 'U061', 'Jun')).toBeFocused();
  await expect(planCell(page, 'U061', 'Jun')).toBeInViewport({ ratio: 1 });
  await expect(planCell(page, 'U200', 'Jun')).toHaveCount(0);

  await button(page, 'Fill from forecast').click();
  await page.getByLabel('Safety margin').fill('10');
  await button(page, 'Fill 3 cells').click();
  await expectStored(analyst, { ...typed, 'COLA 2026-06': 156, 'TEA 2026-04': 55, 'TEA 2026-06': 55 });
  await button(page, 'Undo last change').click();
  await expectStored(analyst, typed);

  await page.getByRole('checkbox', { name: 'Short only' }).click();
  await expect(page.getByText('Total of 1 SKU')).toBeVisible();
  await planCell(page, 'COLA', 'Apr').fill('20');
  await expectStored(analyst, { ...typed, 'COLA 2026-04': 240 });
  await expect(planCell(page, 'COLA', 'Apr')).toBeFocused();

  await button(page, 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'CSV file').click()]);
  expect(download.suggestedFilename()).toBe('plans-2026-04.csv');
});

test('nothing typed is lost to a colleague, a bad value or a lost connection', async ({ page, server, context }) => {
  const { analyst, addMember } = await addPlanningSupplier(server);
  const colleague = await addMember('analyst');
  await colleague.put('/me', { name: 'Ada Okafor' });
  await openAs(page, analyst, '/plans');

  await planCell(page, 'COLA', 'Apr').fill('x');
  await colleague.put('/plans', { plans: [{ sku: 'COLA', month: '2026-04', qty: 200 }] });
  await keys(page, 'Backspace', '150', 'Tab');
  await expect(page.getByRole('alert')).toContainText(
    /Ada Okafor changed this .*, to 200 units. You entered 150 units/,
  );
  await expectAccessible(page);
  await expectStored(analyst, { 'COLA 2026-04': 200 });
  await button(page, 'Use mine').click();
  await expectStored(analyst, { 'COLA 2026-04': 150 });

  await context.setOffline(true);
  await planCell(page, 'TEA', 'Apr').click();
  await keys(page, '60', 'Tab', '12x', 'Tab');
  await expect(button(page, 'Review all 2 unsaved cells')).toBeVisible();
  await page.getByRole('searchbox').fill('cola');
  await expect(planCell(page, 'TEA', 'Apr')).toHaveCount(0);
  await context.setOffline(false);
  await expectStored(analyst, { 'COLA 2026-04': 150, 'TEA 2026-04': 60 });

  await page.getByRole('button', { name: 'open its forecast' }).click();
  await expect(page).toHaveURL(/forecast\?sku=COLA/);
  await page.goBack();
  await button(page, 'Clear').click();
  await expect(planCell(page, 'TEA', 'May')).toHaveValue('12x');
  await expect(page.getByRole('alert')).toContainText('“12x” is not saved. Enter a number.');
  await button(page, 'Discard').click();
  await expect(planCell(page, 'TEA', 'May')).toHaveValue('');
});

test('on a phone a plan is entered on its card, and later stands beside what was sold', async ({ page, server }) => {
  await page.setViewportSize(PHONE);
  await openAs(page, (await server.addSupplier()).analyst, '/plans');
  await button(page, 'Add first report').click();
  await expect(page).toHaveURL(/portal\/upload/);

  const { analyst, report } = await addPlanningSupplier(server);
  await openAs(page, analyst, '/plans?sku=COLA');
  await planCell(page, 'COLA', 'Apr').fill('130');
  await expect(planCell(page, 'TEA', 'Apr')).toHaveCount(0);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expectAccessible(page);

  server.setNow('2026-05-04T12:00:00Z');
  await report('2026-04', { COLA: 150 });
  await page.reload();
  await expect(planCell(page, 'COLA', 'Jul')).toBeVisible();
  await button(page, 'Earlier months').click();
  await expect(page.getByRole('main')).toContainText('Apr121130150Plan − sold−20');
});

test('on a tablet plans of any length are shown whole', async ({ page, server }) => {
  const { analyst } = await addPlanningSupplier(server);
  const plans = [888_888, 8_888_888, 888_888_888].map((qty, at) => ({ sku: 'COLA', month: `2026-0${4 + at}`, qty }));
  await analyst.put('/plans', { plans });
  await page.setViewportSize({ width: 768, height: 1024 });
  await openAs(page, analyst, '/plans');

  await expect(planCell(page, 'COLA', 'Jun')).toHaveValue('888,888,888');
  for (const month of ['Apr', 'May', 'Jun']) {
    expect(await planCell(page, 'COLA', month).evaluate((cell) => cell.scrollWidth - cell.clientWidth)).toBe(0);
  }
  await expectAccessible(page);
});

test('on a phone the toast of a paste stands clear of the bar that names its bad cells', async ({ page, server }) => {
  const { analyst } = await addPlanningSupplier(server);
  await page.setViewportSize(PHONE);
  await openAs(page, analyst, '/plans');
  await planCell(page, 'COLA', 'Apr').click();
  await paste(page, '4\t5\tsix\tseven');

  const toast = page.getByRole('status').or(page.getByRole('alert')).filter({ hasText: 'Pasted' });
  const bar = page.getByRole('alert').filter({ hasText: '“six” is not saved' });
  await expect(async () => {
    const [above, below] = await Promise.all([toast.boundingBox(), bar.boundingBox()]);
    expect(above.y + above.height).toBeLessThan(below.y);
  }).toPass();
});
