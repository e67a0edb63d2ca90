import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  ScrollContent,
  SectionTitle,
  StackScreen,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useDeviceServices } from '../../../shared/services';
import { useSession, useSessionStore } from '../../../shared/session';
import { NotificationsRow } from '../components/NotificationsRow';
import { SignOutRow } from '../components/SignOutRow';
import { StepCounterRow } from '../components/StepCounterRow';

export function AccountSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion, browser, settings } = useDeviceServices();
  const { email } = useSession().account;
  const displayName = useSessionStore('profile', (state) => state.profile?.displayName);
  const policyLink = useAction(() => browser.openPage(settings.privacyPolicyUrl));
  const chevron = <Icon name="chevron-right" color="secondaryText" />;

  return (
    <StackScreen title={t('settings.title')}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<Avatar name={displayName ?? email} />}
            title={displayName ?? t('settings.signedIn')}
            description={email}
          />
        </ListGroup>

        <SectionTitle title={t('settings.walkSection')} />
        <ListGroup>
          <StepCounterRow />
          <NotificationsRow />
        </ListGroup>

        <SectionTitle title={t('settings.aboutSection')} />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="shield-check-outline" />}
            title={t('settings.privacyPolicy')}
            accessory={<Icon name="open-in-new" color="secondaryText" size="medium" />}
            onPress={policyLink.run}
          />
          <ListRow
            leading={<IconTile icon="information-outline" />}
            title={t('credits.title')}
            accessory={chevron}
            onPress={() => navigation.navigate('Credits')}
          />
        </ListGroup>

        <SectionTitle title={t('settings.accountSection')} />
        <ListGroup>
          <SignOutRow />
          <ListRow
            leading={<IconTile icon="delete-outline" tone="error" />}
            title={t('deleteAccount.title')}
            titleColor="error"
            accessory={chevron}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>

        <AppText variant="caption" color="secondaryText" align="center">
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}
