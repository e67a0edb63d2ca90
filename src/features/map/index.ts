export { JourneyMapScreen } from './screens/JourneyMapScreen';
