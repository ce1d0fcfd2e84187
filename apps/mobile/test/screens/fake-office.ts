import { minutesBetween, routeDistanceM } from '@earthworks/shared';

export const CSV = '\uFEFFDate,Quantity\r\n2026-03-16,18.5\r\n';

/** Just enough of the calls that the stand-in leaves out to draw the office's screens. The API's tests check the real ones. */
export function withOffice(core, standIn) {
  const me = async () => (await core.getAccount()).user;
  return {
    ...core,
    getTeam: async () => standIn.people.membersOf((await me()).companyId),
    getVersions: async () => [],
    getKeys: async () => [],
    loadsCsv: async () => CSV,
    async getSummary({ from, to }) {
      const { id: userId, displayName } = await me();
      const { hours, minutes } = (await core.searchShifts({ from, to })).totals;
      const row = { period: '2026-W12', from, to, userId, displayName, label: displayName, hours, minutes };
      return { rows: [row], openShifts: 0, overlappingShifts: 0 };
    },
    async getRoute(id) {
      const { startAt, endAt } = await core.getShift(id);
      const points = standIn.logOf(await me()).pointsOf(id);
      return { points, distanceM: routeDistanceM(points), minutesOnSite: minutesBetween(startAt, endAt) };
    },
  };
}
