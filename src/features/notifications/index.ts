export { NotificationPrompt } from './components/NotificationPrompt';
export {
  createDeviceTokenRepository,
  type DeviceTokenRepository,
} from './services/deviceToken.repository';
export { createNotificationStore } from './store/notificationStore';
