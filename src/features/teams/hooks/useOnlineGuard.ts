import { useDeviceServices } from '../../../shared/services';
import { useErrorToast } from '../../../shared/toast';

/** Returns a function that stops a flow at its first tap when offline, before anything is typed. */
export function useOnlineGuard(): (startFlow: () => void) => void {
  const { network } = useDeviceServices();
  const showErrorToast = useErrorToast();
  return (startFlow) => (network.isOffline() ? showErrorToast('offline') : startFlow());
}
