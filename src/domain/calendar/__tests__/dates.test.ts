import { addDays, listDates } from '../dates';

describe('listDates', () => {
  it('lists every day of a leap year and a common year in order', () => {
    const expectedDates = Array.from({ length: 366 + 365 }, (_, index) => addDays('2028-01-01', index));

    expect(listDates('2028-01-01', '2029-12-31')).toEqual(expectedDates);
  });

  it('is empty when endDate precedes startDate', () => {
    expect(listDates('2027-01-11', '2027-01-10')).toEqual([]);
  });
});
