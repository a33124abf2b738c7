import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSchedule } from './schedule';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function setUp() {
  const world = { isUp: true, isVisible: true, runSeconds: [] as number[] };
  const schedule = createSchedule({
    async run() {
      world.runSeconds.push(Date.now() / 1000);
      if (!world.isUp) throw new Error('No answer');
    },
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    random: () => 1,
    isVisible: () => world.isVisible,
  });
  const wait = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);
  return { world, schedule, wait };
}

test('a burst of changes makes one run, and polls follow only while the app is in sight', async () => {
  const { world, schedule, wait } = setUp();
  for (let tap = 0; tap < 6; tap++) {
    schedule.soon();
    await wait(0.25);
  }
  await wait(45);
  world.isVisible = false;
  await wait(600);
  expect(world.runSeconds).toEqual([2, 22, 42]);
});

test('waits double up to two minutes, whatever is tapped, and a success resets them', async () => {
  const { world, schedule, wait } = setUp();
  world.isUp = false;
  expect(await schedule.now()).toBe(false);
  for (let second = 0; second < 400; second++) await wait(1).then(schedule.soon);
  expect(world.runSeconds.splice(0)).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);

  world.isUp = true;
  expect(await schedule.now()).toBe(true);
  world.isUp = false;
  await wait(23);
  schedule.stop();
  await wait(600);
  expect(world.runSeconds).toEqual([400, 420, 422]);
});
