import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useState } from 'react';

type MapRoutes = { Map: { milestoneId?: string } | undefined };

export type SheetContent =
  { kind: 'list' } | { kind: 'pin'; pinId: string } | { kind: 'teammates'; userIds: string[] };

/** The open sheet. A pin's id is kept in the route, through which other screens open its sheet. */
export function useMapSheet(): [SheetContent | null, (content: SheetContent | null) => void] {
  const navigation = useNavigation<NavigationProp<MapRoutes, 'Map'>>();
  const pinId = useRoute<RouteProp<MapRoutes, 'Map'>>().params?.milestoneId;
  const [otherContent, setOtherContent] = useState<SheetContent | null>(null);

  function setContent(content: SheetContent | null): void {
    const isPin = content?.kind === 'pin';
    navigation.setParams({ milestoneId: isPin ? content.pinId : undefined });
    setOtherContent(isPin ? null : content);
  }

  return [pinId === undefined ? otherContent : { kind: 'pin', pinId }, setContent];
}
