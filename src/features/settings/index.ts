export { AccountSettingsScreen } from './screens/AccountSettingsScreen';
export { CreditsScreen } from './screens/CreditsScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
