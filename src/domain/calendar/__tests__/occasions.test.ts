import { getMainOccasion, listOccasions } from '../occasions';

describe('getMainOccasion', () => {
  it.each([
    ['2026-09-12', 'diaspora', 'roshHashanah'],
    ['2026-09-21', 'diaspora', 'yomKippur'],
    ['2026-10-03', 'diaspora', 'sheminiAtzeret'],
    ['2026-10-03', 'israel', 'simchatTorah'],
    ['2026-10-04', 'diaspora', 'simchatTorah'],
    ['2027-04-21', 'diaspora', 'erevPesach'],
    ['2027-04-23', 'diaspora', 'pesach'],
    ['2027-04-23', 'israel', 'cholHamoed'],
    ['2027-08-12', 'diaspora', 'tishaBeav'],
  ])('names the holiday of %s in region %s', (date, region, key) => {
    expect(getMainOccasion(date, region)).toEqual({ kind: 'holiday', key });
  });

  it('moves a fast that falls on Shabbat to Sunday', () => {
    expect(getMainOccasion('2029-07-21', 'diaspora').kind).toBe('parashah');
    expect(getMainOccasion('2029-07-22', 'diaspora')).toEqual({ kind: 'holiday', key: 'tishaBeav' });
  });

  it('starts Chanukah on 25 Kislev', () => {
    expect(getMainOccasion('2026-12-04', 'diaspora').kind).toBe('parashah');
    expect(getMainOccasion('2026-12-05', 'diaspora')).toEqual({ kind: 'holiday', key: 'chanukah' });
  });

  it('counts the Omer on a day without a holiday', () => {
    expect(getMainOccasion('2027-05-04', 'diaspora')).toEqual({ kind: 'omer', day: 12 });
  });

  it('names the parashah of the coming Shabbat on an ordinary day', () => {
    expect(getMainOccasion('2027-01-11', 'diaspora')).toEqual({ kind: 'parashah', keys: ['bo'] });
  });

  it('follows the region when the readings differ after Shavuot', () => {
    expect(getMainOccasion('2026-06-24', 'israel').keys).toEqual(['balak']);
    expect(getMainOccasion('2026-06-24', 'diaspora').keys).toEqual(['chukat', 'balak']);
  });

  it('names the next weekly reading when the coming Shabbat is a festival', () => {
    expect(getMainOccasion('2026-09-08', 'diaspora').keys).toEqual(['haazinu']);
  });

  it('names the last parashah between Haazinu and Simchat Torah', () => {
    expect(getMainOccasion('2026-09-23', 'diaspora').keys).toEqual(['vezotHaberachah']);
  });

  it('names Bereshit on the day after Simchat Torah', () => {
    expect(getMainOccasion('2026-10-04', 'israel').keys).toEqual(['bereshit']);
  });
});

describe('listOccasions', () => {
  it('lists the parashah of a Shabbat after its other occasions', () => {
    expect(listOccasions('2027-01-09', 'diaspora')).toEqual([
      { kind: 'roshChodesh' },
      { kind: 'parashah', keys: ['vaera'] },
    ]);
  });

  it('lists no parashah on the Shabbat of Chol HaMoed', () => {
    expect(listOccasions('2027-04-24', 'diaspora')).toEqual([
      { kind: 'holiday', key: 'cholHamoed' },
      { kind: 'omer', day: 2 },
    ]);
  });
});
