// Crashlytics has no web version. React already prints caught errors to the console.
export const identifyUser = () => undefined;

export const reportCrash = () => undefined;
