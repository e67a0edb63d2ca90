export { AwaitingEventScreen } from './screens/AwaitingEventScreen';
export { HomeScreen } from './screens/HomeScreen';
