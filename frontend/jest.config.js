// Calendar-day rules must hold away from UTC.
process.env.TZ = 'America/Chicago';

const APP_TESTS = ['<rootDir>/test/**/*.test.js'];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [createProject('ios', ['<rootDir>/**/*.test.js']), createProject('android', APP_TESTS)],
};
