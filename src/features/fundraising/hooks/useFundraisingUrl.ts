import { buildFundraisingUrl } from '@twende/core';

import { useDeviceServices } from '../../../shared/services';
import { useProfile } from '../../auth';

export function useFundraisingUrl(): string {
  return buildFundraisingUrl(useDeviceServices().settings.websiteUrl, useProfile().fundraisingSlug);
}
