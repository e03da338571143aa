import fc from 'fast-check';

import { buildUser } from '../../../dev/builders/accounts';
import { DAY_MS } from '../core';
import { getLocalDate } from '../time';
import { absenceDatesSchema, getCareTeam, listDepartingExpertIds } from '.';

const ABSENCE = { startDate: '2027-03-13', endDate: '2027-03-15', coveringExpertId: 'cover' };
const DURING_ABSENCE = Date.parse('2027-03-14T12:00:00Z');
const cover = buildUser('expert', { id: 'cover' });

it("includes the cover exactly on the absence's dates in the expert's time zone", () => {
  const timeArbitrary = fc.integer({
    min: DURING_ABSENCE - 3 * DAY_MS,
    max: DURING_ABSENCE + 3 * DAY_MS,
  });
  const timezoneArbitrary = fc.constantFrom('America/New_York', 'Pacific/Auckland', 'Asia/Kolkata');
  fc.assert(
    fc.property(timeArbitrary, timezoneArbitrary, (now, timezone) => {
      const expert = buildUser('expert', { absence: ABSENCE, timezone });
      const isAbsent = ['2027-03-13', '2027-03-14', '2027-03-15'].includes(
        getLocalDate(now, timezone)
      );
      expect(getCareTeam(expert, cover, now).expertIds).toEqual(
        isAbsent ? [expert.id, 'cover'] : [expert.id]
      );
    }),
    { seed: 8 }
  );
});

it('counts the old expert as departing even when they cover for the new one', () => {
  const newExpert = buildUser('expert', { absence: ABSENCE });
  const before = getCareTeam(cover, null, DURING_ABSENCE);
  expect(listDepartingExpertIds(before, getCareTeam(newExpert, cover, DURING_ABSENCE))).toEqual([
    'cover',
  ]);
});

it.each(['2027-03-12', '2028-03-14'])('refuses an absence from 2027-03-13 to %s', (endDate) => {
  const { error } = absenceDatesSchema.safeParse({ startDate: '2027-03-13', endDate });
  expect(error?.issues).toMatchObject([{ path: ['endDate'] }]);
});
