import { randomUUID } from 'node:crypto';
import { expectAccessible, openSignedIn, screenshot, signUpByApi } from './support/app.ts';
import { expect, test } from './support/test.ts';

const button = (page, name) => page.getByRole('button', { name });

test('1 and 2: a swap scores 82 and is remembered, and a reset scores 100', async ({ page }) => {
  await page.goto('/recipes/carbonara');
  const score = page.getByRole('progressbar', { name: /authenticity/i });
  await button(page, /^Swap guanciale/i).click();
  await page.getByRole('radio', { name: /block bacon/i }).click();
  await expect(score).toHaveText('82');
  await page.reload();
  await expect(score).toHaveText('82');
  await expect(page.getByRole('listitem').filter({ hasText: /block bacon/i })).toBeVisible();
  await button(page, 'Reset to original').click();
  await expect(score).toHaveText('100');
  await expect(page.getByRole('listitem').filter({ hasText: /block bacon/i })).toHaveCount(0);
  await expect(page.getByRole('listitem').filter({ hasText: /^guanciale/i })).toBeVisible();
});

test('3: 200 g for four is 300 g for six', async ({ page }) => {
  await page.goto('/recipes/fixture-pasta');
  const pasta = page.getByRole('listitem').filter({ hasText: /spaghetti/i });
  await expect(pasta).toContainText('200 g');
  for (let taps = 0; taps < 2; taps++) await button(page, 'Increase Servings').click();
  await expect(pasta).toContainText('300 g');
});

test('4: two recipes with two eggs each make one line, which can be ticked, cleared, added to and swiped away', async ({
  page,
}) => {
  await page.goto('/recipes/fixture-pasta');
  await button(page, 'Add to shopping list').click();
  await button(page, 'Add to new list').click();
  await expect(button(page, 'View')).toBeVisible();
  await page.goto('/recipes/fixture-frittata');
  await button(page, 'Add to shopping list').click();
  await button(page, 'Fixture pasta').click();
  await button(page, 'View').click();
  const dairy = page.getByRole('group', { name: 'Dairy & eggs' }).getByRole('checkbox');
  await expect(dairy).toHaveAccessibleName('egg 4 pieces');

  await dairy.click();
  await button(page, 'Clear checked').click();
  await expect(dairy).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(dairy).toBeChecked();

  await page.reload();
  await button(page, 'Add item').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Candles');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('１２');
  await screenshot(page, 'en-item');
  await page.getByRole('dialog').getByRole('button', { name: 'Add item' }).click();
  await expect(page.getByRole('checkbox', { name: 'Candles 12 pieces' })).toBeVisible();

  await page.reload();
  const onion = page.getByRole('checkbox', { name: 'onion 200 g' });
  await onion.hover();
  await expectAccessible(page);
  const { y } = await onion.boundingBox();
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(40, y + 20, { steps: 20 });
  await page.mouse.up();
  await expect(onion).toHaveCount(0);
});

test('6: with no uses left, Generate opens Plans and sends nothing', async ({ page }) => {
  const account = await signUpByApi(page);
  const courses = [
    { course: 'pasta', recipeId: 'carbonara' },
    { course: 'dessert', recipeId: 'tiramisu' },
  ];
  for (let uses = 0; uses < 3; uses++) {
    const data = {
      id: randomUUID(),
      courses,
      servings: 4,
      burners: 2,
      oven: true,
      targetTime: '2099-05-04T19:00:00+09:00',
    };
    await expect(
      await page.request.post('/api/timelines', {
        data,
        headers: { authorization: `Bearer ${account.token}` },
      }),
    ).toBeOK();
  }
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await openSignedIn(page, account, '/coaching');
  await expect(page.getByRole('group', { name: 'Uses left this month' })).toContainText('0');
  await button(page, 'Generate').click();
  await expect(page).toHaveURL('/plans');
  expect(posts).toEqual([]);
});

test('8: on one burner, no burner tasks overlap and every dish ends within ten minutes', async ({ page }) => {
  await openSignedIn(page, await signUpByApi(page), '/coaching');
  for (const [course, dish] of [
    [/^Starter/, /Bruschetta/],
    [/^Pasta/, /Carbonara/],
    [/^Main/, /Saltimbocca/],
  ]) {
    await button(page, course).click();
    await page.getByRole('dialog').getByRole('button', { name: dish }).click();
  }
  await page.locator('input[type=datetime-local]').fill('2099-05-04T07:10');
  await button(page, 'Decrease Burners').click();
  await button(page, 'Generate').click();
  await screenshot(page, 'en-refusal');
  await button(page, /^Allow work from/).click();
  await page.locator('input[type=datetime-local]').fill('2099-05-04T19:00');
  const reply = page.waitForResponse((response) => response.request().method() === 'POST');
  await button(page, 'Generate').click();
  const { request, tasks } = await (await reply).json();
  expect(request.burners).toBe(1);

  const spans = tasks.map((task) => ({
    ...task,
    start: Date.parse(task.startAt),
    end: Date.parse(task.startAt) + task.durationMin * 60_000,
  }));
  const onBurner = spans.filter(({ equipment }) => equipment === 'burner');
  expect(onBurner.length).toBeGreaterThan(3);
  onBurner
    .slice(1)
    .forEach((task, before) => expect(task.start).toBeGreaterThanOrEqual(onBurner[before].end));
  for (const { recipeId } of request.courses) {
    const end = Math.max(...spans.filter(({ dish }) => dish === recipeId).map((task) => task.end));
    expect(Math.abs(end - Date.parse('2099-05-04T19:00+09:00'))).toBeLessThanOrEqual(600_000);
  }
  await expect(page.getByRole('checkbox', { name: /^Done/ })).toHaveCount(tasks.length);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByText('To the table', { exact: true }).scrollIntoViewIfNeeded();
  await screenshot(page, 'en-timeline-dark');
});
