import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  FormScrollContent,
  IconTile,
  ListGroup,
  ListRow,
  StackScreen,
} from '../../../shared/components';
import { useHealthAppName } from '../../activity';
import { DeleteAccountForm } from '../components/DeleteAccountForm';

const CONSEQUENCES = [
  { name: 'login', icon: 'account-off-outline' },
  { name: 'activity', icon: 'shoe-print' },
  { name: 'team', icon: 'account-group-outline' },
  { name: 'pledges', icon: 'hand-heart-outline' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const healthApp = useHealthAppName();

  return (
    <StackScreen title={t('deleteAccount.title')}>
      <FormScrollContent
        header={
          <>
            <AppText color="secondaryText">{t('deleteAccount.intro')}</AppText>
            <ListGroup>
              {CONSEQUENCES.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  leading={<IconTile icon={icon} tone="error" />}
                  title={t(`deleteAccount.${name}Title`)}
                  description={t(`deleteAccount.${name}Message`, { healthApp })}
                />
              ))}
            </ListGroup>
          </>
        }
      >
        <DeleteAccountForm />
      </FormScrollContent>
    </StackScreen>
  );
}
