import type { ServiceInput } from '@/services/api/generated/api';

import { getStaffTerms, groupByCategory, isPerformedBy, searchServices } from './service-catalog';

function createService(overrides: Partial<ServiceInput>): ServiceInput {
  return {
    name: 'Cut',
    category: '',
    durationMinutes: 60,
    priceAgorot: 20_000,
    isForAllStaff: true,
    staff: [],
    ...overrides,
  } as ServiceInput;
}

test('groups uncategorized services last', () => {
  const services = ['', 'Nails', 'Hair', 'Nails'].map((category) => createService({ category }));

  const groupSizes = groupByCategory(services).map((group) => [
    group.category,
    group.services.length,
  ]);

  expect(groupSizes).toEqual([
    ['Nails', 2],
    ['Hair', 1],
    ['', 1],
  ]);
});

test("uses a staff member's own price of zero, with the standard duration", () => {
  const service = createService({ staff: [{ staffId: 'trainee', priceAgorot: 0 }] });

  expect(getStaffTerms(service, 'trainee')).toEqual({ priceAgorot: 0, durationMinutes: 60 });
});

test('a restricted service is performed only by its listed staff', () => {
  const service = createService({ isForAllStaff: false, staff: [{ staffId: 'dana' }] });

  expect(['dana', 'yossi'].filter((staffId) => isPerformedBy(service, staffId))).toEqual(['dana']);
});

test('searches names and categories in any letter case', () => {
  const services = [
    createService({ name: 'Root color' }),
    createService({ name: 'Highlights', category: 'Color' }),
    createService({ name: 'Blow-dry' }),
  ];

  expect(searchServices(services, ' COLOR ')).toEqual(services.slice(0, 2));
});
