import '../global.css';

import { Platform } from 'react-native';

import { startApp } from '@/startApp';

// Each module imports packages that throw on the other platform, so only one may be evaluated.
/* eslint-disable @typescript-eslint/no-require-imports */
const { createDevServices } =
  Platform.OS === 'web' ? require('./browser/browserServices') : require('./phoneServices');
/* eslint-enable @typescript-eslint/no-require-imports */

startApp(createDevServices());
