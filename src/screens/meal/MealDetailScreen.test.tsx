import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Meal } from '../../domain/records';
import { createJournalActions } from '../../store/journal/journalActions';
import { getOpenJournal } from '../../testing/createTestStores';
import { fillField, listStoredMeals, pressButton } from '../../testing/mealScreens';
import { buildMeal, buildMealItem } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

function renderMeal(meal: Meal = buildMeal(), languageTag = 'en-US') {
  return renderApp({
    route: { name: 'MealDetail', params: { mealId: meal.id } },
    meals: [meal],
    locale: { languageTag },
  });
}

describe('Meal detail', () => {
  it('stores unrounded values scaled from typed grams', async () => {
    const { stores } = await renderMeal();
    await pressButton(/^Edit Egg/);

    await fillField('Grams', '0');
    await fillField('Grams', '150');
    await pressButton('Done');
    await pressButton('Save');

    expect(listStoredMeals(stores)[0]?.items).toMatchObject([
      { portionText: '3 large', grams: 150, kcal: 214.5, fatG: 14.25 },
    ]);
  });

  it('scales an item to a typed portion on request', async () => {
    await renderMeal();
    await pressButton(/^Edit Egg/);

    await fillField('Portion', '1 large');
    await pressButton('Update them');

    expect(screen.getByLabelText('kcal')).toHaveDisplayValue('71.5');
  });

  it('keeps the precision of untouched fields in German', async () => {
    const item = buildMealItem({ kcal: 1200.256, grams: 1.234, fatG: 130.04 });
    const { stores } = await renderMeal(buildMeal({ items: [item] }), 'de-DE');
    await pressButton(/^Edit Egg/);

    await fillField('Name', 'Omelette');
    await pressButton('Done');
    await pressButton('Save');

    expect(listStoredMeals(stores)[0]?.items).toEqual([{ ...item, name: 'Omelette' }]);
  });

  it('names the range beside an invalid number and keeps the text', async () => {
    await renderMeal();
    await pressButton(/^Edit Egg/);

    await fillField('kcal', '5001');
    await pressButton('Done');

    expect(screen.getByText('kcal: enter a number from 0 to 5,000.')).toBeOnTheScreen();
    expect(screen.getByLabelText('kcal')).toHaveDisplayValue('5001');
  });

  it('restores the item when its edit is discarded', async () => {
    await renderMeal();
    await pressButton(/^Edit Egg/);
    await pressButton('× 2');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: /^Edit Egg.*143 kcal/ })).toBeOnTheScreen();
  });

  it('keeps the time of a meal logged in another time zone', async () => {
    const expected = {
      eatenAt: '2027-01-05T10:15:00.000Z',
      localDate: '2027-01-06',
      utcOffsetMinutes: 840,
    };
    const { stores } = await renderMeal(buildMeal(expected));
    await pressButton(/^Date and time/);
    await pressButton('Done');
    await pressButton(/^Meal type/);
    fireEvent.press(screen.getByRole('radio', { name: 'Snack' }));

    await pressButton('Save');

    expect(listStoredMeals(stores)).toMatchObject([{ ...expected, mealType: 'snack' }]);
  });

  it('names the day that a meal was moved to', async () => {
    await renderMeal(buildMeal({ localDate: '2025-12-10' }));
    await pressButton(/^Date and time/);
    fireEvent(screen.getByLabelText('Date'), 'change', new Date(2025, 11, 3, 8));
    await pressButton('Done');

    await pressButton('Save');

    expect(screen.getByText('Moved to Wed, Dec 3, 2025')).toBeOnTheScreen();
  });

  it('copies the meal to the chosen day', async () => {
    const { stores } = await renderMeal(buildMeal({ localDate: '2026-12-10' }));
    await pressButton('Copy to another day');

    fireEvent(screen.getByLabelText('Date'), 'change', new Date(2026, 11, 3, 12));
    await pressButton('Copy');

    const actual = listStoredMeals(stores).map(({ localDate }) => localDate);
    expect(actual).toEqual(['2026-12-03', '2026-12-10']);
  });

  it('deletes the meal after confirmation', async () => {
    const { stores } = await renderMeal();

    await pressButton('Delete meal');
    await pressButton('Delete');

    expect(listStoredMeals(stores)).toEqual([]);
  });
});

describe('Meal detail, when the meal is deleted elsewhere', () => {
  const meal = buildMeal();

  async function renderEditedMeal() {
    const { stores } = await renderMeal(meal);
    await pressButton(/^Edit Egg/);
    await pressButton('× 2');
    return createJournalActions(() => getOpenJournal(stores), stores.defaultPreferences);
  }

  it('says that saving an edit restores it', async () => {
    const { deleteMeal } = await renderEditedMeal();
    await pressButton('Done');

    await act(() => deleteMeal(meal.id));

    expect(screen.getByText(/Saving brings it back/)).toBeOnTheScreen();
  });

  it('shows it as gone after a discarded edit', async () => {
    const { deleteMeal } = await renderEditedMeal();
    await pressButton('Close');
    await pressButton('Discard');

    await act(() => deleteMeal(meal.id));

    expect(screen.getByText('This meal is gone')).toBeOnTheScreen();
  });
});
