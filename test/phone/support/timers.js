// A phone ends an app's timers when it closes the app. Here they would fire during the next test.
const { setTimeout: setRealTimeout } = globalThis;
const timers = [];

globalThis.setTimeout = (work, delay, ...values) => {
  const timer = setRealTimeout(work, delay, ...values);
  // Libraries that outlive a test batch their work with no delay, and would wait for ever.
  if (delay > 0) timers.push(timer);
  return timer;
};

export const endTimers = () => timers.splice(0).forEach((timer) => clearTimeout(timer));
