import { act, screen } from '@testing-library/react-native';

import { fillField, listStoredMeals, pressButton } from '../../testing/mealScreens';
import { buildMeal, buildMealItem } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'AddMeal' } as const;

describe('Review', () => {
  it('fills a manual item from a past item while offline', async () => {
    const { services, stores } = await renderApp({ route, meals: [buildMeal()] });
    await pressButton('Log manually');
    await act(async () => services.network.setOnline(false));

    await fillField('Name', 'EG');
    await pressButton('Egg, 2 large · 100 g, 143 kcal, logged before');
    await pressButton('Done');
    await pressButton('Save');

    const expected = { items: [{ name: 'Egg', grams: 100, kcal: 143, fatG: 9.5 }] };
    expect(listStoredMeals(stores)).toMatchObject([expected, expected]);
  });

  it('suggests an item that was last logged years ago', async () => {
    const meals = [
      buildMeal({ localDate: '2020-03-01' }),
      buildMeal({ localDate: '2020-02-01' }),
      buildMeal({ localDate: '2020-01-01', items: [buildMealItem({ name: 'Quince' })] }),
    ];
    const { services } = await renderApp({ route, meals });
    await pressButton('Log manually');
    await act(async () => services.network.setOnline(false));

    await fillField('Name', 'quin');

    expect(await screen.findByRole('button', { name: /^Quince,/ })).toBeOnTheScreen();
  });

  it('keeps the meal on screen when the save fails', async () => {
    const { services } = await renderApp({ route });
    await pressButton('Log manually');
    await fillField('Name', 'Soup');
    await fillField('kcal', '210');
    await pressButton('Done');
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(
      await screen.findByText(/Something went wrong\. Please try again/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit Soup, 210 kcal' })).toBeOnTheScreen();
  });

  it.each([
    ['a new text is kept', 'chicken salad', 'chicken salad'],
    ['its own text is cleared', ' soup ', ''],
  ])('after an earlier meal is saved, %s', async (_, typedText, expected) => {
    await renderApp({ route });
    await fillField('What did you eat?', 'soup');
    await pressButton('Log manually');
    await fillField('Name', 'Soup');
    await fillField('kcal', '210');
    await pressButton('Done');
    await pressButton('Back');
    await fillField('What did you eat?', typedText);

    await pressButton('Continue with Soup');
    await pressButton('Save');
    await pressButton('Add meal');

    expect(await screen.findByLabelText('What did you eat?')).toHaveDisplayValue(
      expected,
    );
  });
});
