const path = require('node:path');

// Absolute, because the dev project extends this configuration from another directory.
const resolvePath = (relativePath) => path.join(__dirname, relativePath);

module.exports = {
  name: 'SumTick',
  slug: 'sumtick',
  version: require('./package.json').version,
  scheme: 'sumtick',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  ios: {
    bundleIdentifier: 'app.sumtick',
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // This locks iPhones only; iPads use the key with the ~ipad suffix.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.sumtick',
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      backgroundColor: '#DBEAFE',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash.png'),
        imageWidth: 160,
        backgroundColor: '#F0F2F8',
        dark: { backgroundColor: '#0F1117' },
      },
    ],
    [resolvePath('plugins/withAndroidStorageCap.js'), { megabytes: 1024 }],
  ],
};
