import { listOffers } from '@/lib/entitlement/product';

const MONTHLY = { id: 'sidelight.pro.monthly', price: 3.99, displayPrice: '3,99 €' };
const ANNUAL = { id: 'sidelight.pro.annual', price: 24.99, displayPrice: '24,99 €' };

test('the annual plan comes first, with its saving rounded down', () => {
  expect(listOffers([MONTHLY, ANNUAL])).toMatchObject([
    { label: 'Annual', displayPrice: '24,99 €', savingPercent: 47 },
    { label: 'Monthly', displayPrice: '3,99 €', savingPercent: 0 },
  ]);
});

test('an annual plan that costs more than twelve months claims no saving', () => {
  expect(listOffers([MONTHLY, { ...ANNUAL, price: 60 }])[0]?.savingPercent).toBe(0);
});

test('an annual plan claims no saving without a monthly plan', () => {
  expect(listOffers([ANNUAL])).toMatchObject([{ label: 'Annual', savingPercent: 0 }]);
});

test('an unknown product is not offered', () => {
  expect(listOffers([{ ...MONTHLY, id: 'sidelight.tip' }])).toEqual([]);
});
