import { calculateYearlySavingPercent, formatPrice } from './planPricing';

test.each([
  { monthlyPrice: 6.99, yearlyPrice: 39.99, expected: 52 },
  { monthlyPrice: 10, yearlyPrice: 60.01, expected: 49 },
  { monthlyPrice: 5, yearlyPrice: 60, expected: undefined },
])(
  '$yearlyPrice a year against $monthlyPrice a month saves $expected percent',
  ({ monthlyPrice, yearlyPrice, expected }) => {
    const actual = calculateYearlySavingPercent([
      { id: 'monthly', price: monthlyPrice, currencyCode: 'USD' },
      { id: 'yearly', price: yearlyPrice, currencyCode: 'USD' },
    ]);

    expect(actual).toBe(expected);
  },
);

test("formats a price in the plan's currency and the phone's locale", () => {
  const actual = formatPrice(
    { id: 'monthly', price: 6.99, currencyCode: 'EUR' },
    'de-DE',
  );

  expect(actual).toBe('6,99\u00a0€');
});
