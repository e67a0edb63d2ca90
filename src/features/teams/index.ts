export { TeamScreen } from './screens/TeamScreen';
