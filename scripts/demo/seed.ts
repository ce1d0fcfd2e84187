import type { ServerProcess } from '@earthworks/api/testing';
import { companyTime, SeededCompany, ZONE, type Member } from '@earthworks/e2e/company';
import {
  addDays,
  addMinutes,
  dayOf,
  eachDay,
  floorToMinute,
  minutesBetween,
  startOfDay,
  type Load,
  type Shift,
  type Vehicle,
} from '@earthworks/shared';
import { addJobs, type Job } from './registers';
import { routeOf } from './route';

export const SIGN_INS = {
  worker: 'driver1@example.com',
  foreman: 'foreman@example.com',
  admin: 'admin@example.com',
};

const DAYS_OF_WORK = 28;
const TRACKED_DAYS = 7;
const STEPS_PER_JOB = 4;
const NOTES = ['Wet load', 'Tipped at the east end', 'Waited at the gate'];

interface Worker {
  member: Member;
  vehicle: Vehicle;
}

/** Varies with `step` without any randomness, so that every demo looks alike. */
const nth = <T>(choices: readonly T[], step: number): T => choices[step % choices.length]!;

const isWeekday = (day: string): boolean => new Date(day).getUTCDay() % 6 !== 0;

const nightOf = (day: string): Partial<Shift> => ({
  startAt: companyTime(day, '20:00'),
  endAt: companyTime(addDays(day, 1), '04:10'),
  breakMinutes: 30,
});

function loadsOf(shift: Shift, minutes: number, job: Job, step: number): Partial<Load>[] {
  const gap = nth([34, 41, 29, 47], step);
  return Array.from({ length: Math.floor(minutes / gap) }, (_, trip) => {
    const haul = nth(job.hauls, trip);
    const weighed = haul.unit === 't' && {
      quantity: (haul.quantity * 100 + nth([-8, 56, -62, 44, 12, -30, 78], step + trip)) / 100,
      ticket: `T-${50_100 + 20 * step + trip}`,
    };
    return {
      ...haul,
      ...weighed,
      note: (step + trip) % 19 === 0 ? nth(NOTES, step) : '',
      at: addMinutes(shift.startAt, (trip + 1) * gap - nth([9, 3, 12, 6, 1], trip)),
    };
  });
}

async function addCrew(company: SeededCompany): Promise<[Worker, Worker, ...Worker[]]> {
  const worker = async (displayName: string, vehicle: Vehicle): Promise<Worker> => {
    const email = `${displayName.toLowerCase().replace(' ', '')}@example.com`;
    return { member: await company.addMember('worker', { email, displayName }), vehicle };
  };
  return [
    await worker('Driver 1', company.vehicle),
    await worker(
      'Driver 2',
      await company.addVehicle({ registration: 'DEF-456', label: 'Four-axle tipper' }),
    ),
    await worker('Driver 3', await company.addVehicle({ registration: 'GHI-789', label: 'Hook lift' })),
    await worker(
      'Operator 1',
      await company.addVehicle({ registration: 'EX-21', label: '21 t excavator', type: 'excavator' }),
    ),
  ];
}

/** Four weeks of a made-up company's work, ending with a shift that is open now. */
export async function seedDemo(server: ServerProcess, now: number): Promise<void> {
  const company = await SeededCompany.create(server, { email: SIGN_INS.admin });
  await company.configure({ trackingPolicy: 'optional' });
  await company.addMember('foreman', { email: SIGN_INS.foreman });
  const jobs = await addJobs(company);
  const crew = await addCrew(company);
  const [onShiftNow, tracked] = crew;
  await tracked.member.api.send('PATCH', '/me', { trackingConsent: true });

  async function work({ member, vehicle }: Worker, times: Partial<Shift>, step: number): Promise<void> {
    const job = nth(jobs, Math.floor(step / STEPS_PER_JOB));
    const shift = await company.addShift(member, { siteId: job.site.id, vehicleId: vehicle.id, ...times });
    const minutes = minutesBetween(shift.startAt, shift.endAt ?? floorToMinute(now));
    if (vehicle.type === 'truck') await company.addLoads(member, shift, loadsOf(shift, minutes, job, step));
    if (shift.tracking) await member.api.addPoints(routeOf(shift, minutes));
  }

  const today = dayOf(now, ZONE);
  const workdays = eachDay({ from: addDays(today, -DAYS_OF_WORK), to: addDays(today, -1) }).filter(isWeekday);
  for (const [dayIndex, day] of workdays.reverse().entries()) {
    for (const [workerIndex, worker] of crew.entries()) {
      const step = dayIndex + 5 * workerIndex;
      const times = {
        startAt: companyTime(day, nth(['07:00', '06:45', '07:10', '06:30', '07:00', '07:25'], step)),
        endAt: companyTime(day, nth(['15:40', '16:05', '15:30', '17:15', '14:50', '16:30', '15:55'], step)),
        breakMinutes: nth([30, 30, 45], step),
        tracking: worker === tracked && day >= addDays(today, -TRACKED_DAYS),
      };
      // The demo's own worker ends with a night shift, a day off, and then a day with a switch.
      if (worker !== onShiftNow || dayIndex > 2) await work(worker, times, step);
      else if (dayIndex === 0) {
        const switchAt = companyTime(day, '11:53');
        await work(worker, { ...times, endAt: switchAt }, step);
        await work(worker, { ...times, startAt: switchAt, breakMinutes: 0 }, step + STEPS_PER_JOB);
      } else if (dayIndex === 2) await work(worker, nightOf(day), step);
    }
  }

  const morningStart = Math.max(
    Date.parse(addMinutes(floorToMinute(now), -222)),
    Date.parse(startOfDay(today, ZONE)),
  );
  await work(onShiftNow, { startAt: floorToMinute(morningStart) }, 0);
}
