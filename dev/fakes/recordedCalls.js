window.recordedCalls = [];

/** Records a call that has no browser equivalent, for end-to-end tests to assert on. */
export function recordCall(name, details = {}) {
  window.recordedCalls.push({ name, ...details });
}
