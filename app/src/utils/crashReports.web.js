// Crashlytics has no web version. React has already written the error to the browser's console.
export function reportCrash() {}

export function startCrashReports() {}
