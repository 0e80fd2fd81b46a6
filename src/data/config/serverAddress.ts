import Config from 'react-native-config';

/** Only the host is a setting, so a release build cannot be pointed at plain http. */
export function configuredServerAddress(): string {
  if (!Config.API_HOST) throw new Error('Set API_HOST in .env before building Turnout.');
  return `https://${Config.API_HOST}`;
}
