import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  IconTile,
  ListGroup,
  ListRow,
  ScrollContent,
  SectionTitle,
  StackScreen,
} from '../../../shared/components';
import { useDeviceServices } from '../../../shared/services';
import { HealthSettingsButton } from '../components/HealthSettingsButton';
import { PermissionSteps } from '../components/PermissionSteps';
import { RecheckDaysButton } from '../components/RecheckDaysButton';
import { useHealthAppName } from '../hooks/useHealthAppName';

const TIPS = [
  { name: 'source', icon: 'shoe-print' },
  { name: 'watch', icon: 'watch' },
  { name: 'background', icon: 'sync' },
] as const;

export function StepsHelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useDeviceServices();
  const healthApp = useHealthAppName();

  return (
    <StackScreen title={t('stepsHelp.title')}>
      <ScrollContent>
        <AppText color="secondaryText">{t('stepsHelp.intro', { healthApp })}</AppText>
        <PermissionSteps />
        <HealthSettingsButton />
        <SectionTitle title={t('stepsHelp.otherCauses')} />
        <ListGroup>
          {TIPS.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`stepsHelp.tips.${platform}.${name}.title`)}
              description={t(`stepsHelp.tips.${platform}.${name}.message`)}
            />
          ))}
        </ListGroup>
        <RecheckDaysButton />
      </ScrollContent>
    </StackScreen>
  );
}
