const fs = require('node:fs');
const path = require('node:path');

// Firebase is linked only into builds that are given its config files. See app.config.ts.
const firebase = fs.existsSync(path.join(__dirname, 'firebase'))
  ? {}
  : { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // On iOS it would patch every view controller, and React Native reads managed config itself.
    '@mattermost/react-native-emm': { platforms: { ios: null } },
  },
};
