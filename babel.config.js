module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module:react-native-dotenv', {allowlist: ['SERVER_URL', 'SENTRY_DSN']}]],
};
