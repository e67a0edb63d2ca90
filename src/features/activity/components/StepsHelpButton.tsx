import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../shared/components';

export function StepsHelpButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      variant="text"
      label={t('stepsHelp.title')}
      onPress={() => navigation.navigate('StepsHelp')}
    />
  );
}
