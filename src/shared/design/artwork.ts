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

interface Scene {
  image: ImageSourcePropType;
  /** The colour of the image's top edge, with which a header can extend the sky. */
  skyColor: string;
}

const startScene: Scene = { image: nairobi, skyColor: '#F9C784' };
const sceneByMilestoneId: Record<string, Scene> = {
  limuru: { image: limuru, skyColor: '#BFE3EA' },
  naivasha: { image: naivasha, skyColor: '#8FCBE8' },
  nakuru: { image: nakuru, skyColor: '#C9C2F0' },
  'lake-nakuru': { image: lakeNakuru, skyColor: '#F59E7B' },
};

/** Without a `milestoneId`, returns the scene of the start. */
export function getScene(milestoneId = ''): Scene {
  return sceneByMilestoneId[milestoneId] ?? startScene;
}

export function getMilestoneScene(milestoneId: string): ImageSourcePropType {
  return getScene(milestoneId).image;
}
