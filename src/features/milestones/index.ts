export { JourneyBar } from './components/JourneyBar';
export { SharePostcardButton } from './components/SharePostcardButton';
export { useArrivalForecast } from './hooks/useArrivalForecast';
export { useJourney } from './hooks/useJourney';
export { usePendingMilestoneIds } from './hooks/usePendingMilestoneIds';
export { usePositionText } from './hooks/usePositionText';
export {
  createMilestoneRepository,
  type MilestoneRepository,
} from './services/milestone.repository';
export { CelebrationScreen } from './screens/CelebrationScreen';
export { createMilestoneStore } from './store/milestoneStore';
export type { JourneyMilestone } from './utils/journey';
