import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  IconTile,
  ListGroup,
  ListRow,
  ScrollContent,
  StackScreen,
} from '../../../shared/components';

const SOURCES = [
  { id: 'naturalEarth', icon: 'road-variant' },
  { id: 'geoNames', icon: 'city-variant-outline' },
  { id: 'gshhg', icon: 'waves' },
  { id: 'srtm', icon: 'terrain' },
  { id: 'digitalMatatus', icon: 'bus' },
  { id: 'mapLibre', icon: 'map-outline' },
  { id: 'figtree', icon: 'format-font' },
  { id: 'icons', icon: 'shape-outline' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('credits.title')}>
      <ScrollContent>
        <AppText color="secondaryText">{t('credits.intro')}</AppText>
        <ListGroup>
          {SOURCES.map(({ id, icon }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={icon} />}
              title={t(`credits.${id}.name`)}
              description={t(`credits.${id}.use`)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </StackScreen>
  );
}
