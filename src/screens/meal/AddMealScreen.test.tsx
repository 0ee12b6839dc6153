import { act, screen } from '@testing-library/react-native';

import { addDays, toLocalDate } from '../../domain/dates';
import { getDefaultMealType } from '../../domain/mealDefaults';
import { fillField, listStoredMeals, pressButton } from '../../testing/mealScreens';
import { buildMeal, buildMealItem } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

const TEXT_BOX = 'What did you eat?';
const route = { name: 'AddMeal' } as const;
const ESTIMATE = { data: { items: [buildMealItem()] } };

describe('Add meal', () => {
  it('sends nothing when the AI consent is declined', async () => {
    const { server } = await renderApp({ route });
    await fillField(TEXT_BOX, 'two eggs');

    await pressButton('Estimate');
    await pressButton('Not now');

    expect(server.requests).toEqual([]);
    expect(screen.getByRole('button', { name: 'Log manually' })).toBeEnabled();
  });

  it('disables Estimate offline and says why', async () => {
    const { services } = await renderApp({ route });

    act(() => services.network.setOnline(false));

    expect(screen.getByText(/Internet needed for estimates/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Estimate' })).toBeDisabled();
  });

  it('keeps an overlong text and names the limit', async () => {
    await renderApp({ route });

    await fillField(TEXT_BOX, '🍜'.repeat(1001));

    expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Estimate' })).toBeDisabled();
  });

  it('retries a timed-out estimate with the same request ID', async () => {
    const { server } = await renderApp({ route, aiConsent: true });
    await fillField(TEXT_BOX, 'two eggs');
    server.respond('POST /estimate', 'timeout');
    await pressButton('Estimate');

    server.respond('POST /estimate', ESTIMATE);
    await pressButton('Estimate');

    expect(await screen.findByText('Review estimate')).toBeOnTheScreen();
    expect(server.requests[1]?.data).toEqual(server.requests[0]?.data);
  });

  it('opens the Paywall when the server answers 402', async () => {
    const { server } = await renderApp({ route, aiConsent: true });
    server.respond('POST /estimate', {
      status: 402,
      data: { code: 'subscription_required' },
    });
    await fillField(TEXT_BOX, 'two eggs');

    await pressButton('Estimate');

    expect(await screen.findByText('Mealjot Pro')).toBeOnTheScreen();
  });

  it('names the day of an unsaved meal from another day', async () => {
    const date = addDays(toLocalDate(new Date()), -1);
    await renderApp({ route: { ...route, params: { date } } });
    await pressButton('Log manually');
    await fillField('Name', 'Soup');
    await fillField('kcal', '210');
    await pressButton('Done');

    await pressButton('Back');

    expect(screen.getByText('210 kcal · Yesterday, not saved')).toBeOnTheScreen();
  });

  it('removes a one-tap meal on Undo', async () => {
    const now = new Date();
    const meal = buildMeal({
      localDate: toLocalDate(now),
      mealType: getDefaultMealType(now),
    });
    const { stores } = await renderApp({ route, meals: [meal] });
    await pressButton('Log Egg, 143 kcal');

    await pressButton('Undo');

    expect(listStoredMeals(stores)).toMatchObject([{ id: meal.id }]);
  });
});
