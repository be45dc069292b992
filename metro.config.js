const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const isProduction = process.env.NODE_ENV === 'production';
if (isProduction && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    "A production build needs EXPO_PUBLIC_API_URL, the https:// URL of Sidelight's server",
  );
}

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(__dirname, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
