import { buildMeal } from '../../src/testing/recordBuilders';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { expect, openTab, test } from '../support/test';
import { createTestUser } from '../support/testUser';

// React logs the render error, and `secondPage` does not fail on console errors.
test('a render error', async ({ secondPage: page }) => {
  const malformedMeal = { ...buildMeal({ localDate: '2020-01-01' }), items: [null] };
  await page.route(
    '**/sync*',
    async (route) => {
      const response = await route.fetch();
      const meals = [{ ...malformedMeal, updatedAt: new Date() }];
      await route.fulfill({ json: { ...(await response.json()), meals } });
    },
    { times: 1 },
  );
  await openApp(page, await createTestUser());

  await openTab(page, 'Journal');

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery');
});
