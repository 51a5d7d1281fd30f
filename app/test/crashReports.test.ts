function load({ expoGo, firebase }) {
  jest.resetModules();
  jest.doMock('expo', () => ({ isRunningInExpoGo: () => expoGo }));
  jest.doMock('@react-native-firebase/crashlytics', firebase);
  return jest.requireActual('@/services/crashReports');
}

const error = new Error('A card broke');

test('a development build records errors and the user’s id, and nothing else', () => {
  const firebase = { getCrashlytics: () => 'instance', setUserId: jest.fn(), recordError: jest.fn() };
  const { identifyUser, reportCrash } = load({ expoGo: false, firebase: () => firebase });
  identifyUser('user-1');
  reportCrash(error);
  identifyUser(null);
  expect(firebase.setUserId.mock.calls).toEqual([
    ['instance', 'user-1'],
    ['instance', ''],
  ]);
  expect(firebase.recordError.mock.calls).toEqual([['instance', error]]);
});

test('Expo Go never loads Firebase', () => {
  const firebase = jest.fn();
  load({ expoGo: true, firebase }).reportCrash(error);
  expect(firebase).not.toHaveBeenCalled();
});

test('a build without Firebase’s files still starts', () => {
  const getCrashlytics = () => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  };
  const { identifyUser } = load({ expoGo: false, firebase: () => ({ getCrashlytics }) });
  expect(() => identifyUser('user-1')).not.toThrow();
});
