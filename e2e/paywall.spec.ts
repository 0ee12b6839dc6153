import { estimateMeal, getTextBox, SAMPLE_MEAL_TEXT } from './support/mealScreens';
import { openApp } from './support/openApp';
import { expect, getButton, test } from './support/test';
import { createTestUser } from './support/testUser';
import { createId } from '../src/domain/ids';

test(
  'a second estimate shows the Paywall, and manual logging still works',
  { tag: '@acceptance-3' },
  async ({ page }) => {
    await openApp(page, await createTestUser());
    await estimateMeal(page);
    await getButton(page, 'Save').click();

    await estimateMeal(page, 'a banana');
    await expect(page.getByText('You’ve used your free estimate.')).toBeVisible();
    await expect(page.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
    await getButton(page, 'Close').click();
    await getButton(page, 'Log manually').click();
    await getTextBox(page, 'Name').fill('Banana');
    await getTextBox(page, 'kcal').fill('105');
    await getButton(page, 'Done').click();
    await getButton(page, 'Save').click();

    await expect(getButton(page, /^Banana, 105 kcal/)).toBeVisible();
  },
);

test('after expiry on the server, a purchase continues the estimate', async ({
  page,
}) => {
  const user = await createTestUser();
  await user.api.post('/estimate', {
    text: SAMPLE_MEAL_TEXT,
    mealType: 'lunch',
    requestId: createId(),
  });
  await user.api.post('/dev/billing', { action: 'grant' });
  await openApp(page, user);
  await user.api.post('/dev/billing', { action: 'expire' });
  await estimateMeal(page);
  await expect(page.getByText(/Your subscription ended on/)).toBeVisible();

  await getButton(page, 'Subscribe').click();

  await expect(getButton(page, /^Edit Egg,/)).toBeVisible();
});
