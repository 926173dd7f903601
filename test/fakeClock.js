/** The simulated recorder runs on time of day, so it shows 14:32:00:00 at this time. */
export const START_TIME = new Date(2027, 0, 9, 14, 32);

export function installFakeClock(now = START_TIME) {
  jest.useFakeTimers({now, doNotFake: ['nextTick', 'queueMicrotask']});
}
