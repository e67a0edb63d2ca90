import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, ListRow } from '../../../shared/components';
import { useLocaleFormats } from '../../../shared/i18n';
import { usePositionText } from '../../milestones';
import type { Teammate } from '../utils/teammateClusters';
import { SheetList } from './SheetList';

function TeammateRow({
  teammate: { displayName, totalMeters },
}: {
  teammate: Teammate;
}): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useLocaleFormats();
  const position = usePositionText(totalMeters);
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      description={position}
      value={<AppText variant="title">{t('common.km', { km: formatKm(totalMeters) })}</AppText>}
    />
  );
}

export function TeammateList({ teammates }: { teammates: Teammate[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetList title={t('map.teammates')}>
      {teammates.map((teammate) => (
        <TeammateRow key={teammate.userId} teammate={teammate} />
      ))}
    </SheetList>
  );
}
