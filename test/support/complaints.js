/** Collects the warnings and errors that an app writes during one test, to find those it did not expect. */
export function collectComplaints(alwaysExpected = []) {
  const heard = [];
  const expected = [...alwaysExpected];
  return {
    hear: (text) => heard.push(text),
    expect: (...patterns) => expected.push(...patterns),
    unexpected: () => heard.filter((text) => !expected.some((pattern) => pattern.test(text))),
  };
}
