import type { ImageSourcePropType } from 'react-native';

import appIcon from '../../../assets/images/app-icon.png';
import lakeNakuru from '../../../assets/images/lake-nakuru.png';
import limuru from '../../../assets/images/limuru.png';
import nairobi from '../../../assets/images/nairobi.png';
import naivasha from '../../../assets/images/naivasha.png';
import nakuru from '../../../assets/images/nakuru.png';
import welcome from '../../../assets/images/welcome.png';

export const artwork = { appIcon, welcome, start: nairobi };
export const SCENE_ASPECT_RATIO = 390 / 260;

const sceneByMilestoneId: Record<string, ImageSourcePropType> = {
  limuru,
  naivasha,
  nakuru,
  'lake-nakuru': lakeNakuru,
};

export function getMilestoneScene(milestoneId: string): ImageSourcePropType {
  return sceneByMilestoneId[milestoneId] ?? artwork.start;
}
