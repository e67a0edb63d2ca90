import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BandList,
  FirstSyncPlaceholder,
  ListCell,
  Notice,
  SessionSyncStatus,
} from '../../../shared/components';
import { useSession, useSessionStore } from '../../../shared/session';
import { useActivity } from '../../activity';
import { useProfile } from '../../auth';
import { FundraisingLinks } from '../components/FundraisingLinks';
import { SchoolDaysNotice } from '../components/SchoolDaysNotice';
import { SupporterRow } from '../components/SupporterRow';
import { SupportersHeading } from '../components/SupportersHeading';
import { TotalsBand } from '../components/TotalsBand';
import { usePledgeTotals } from '../hooks/usePledgeTotals';
import { listSupporters } from '../utils/supporters';

export function FundraisingScreen(): ReactNode {
  const { t } = useTranslation();
  const { runSync } = useSession();
  const { goalAmountCents } = useProfile();
  const { totalMeters } = useActivity();
  const pledges = useSessionStore('pledges', (state) => state.pledges);
  const totals = usePledgeTotals();
  const supporters = useMemo(
    () => listSupporters(pledges ?? [], totalMeters),
    [pledges, totalMeters],
  );
  const isGoalReached =
    totals !== null && goalAmountCents > 0 && totals.raisedCents >= goalAmountCents;

  useFocusEffect(useCallback(() => void runSync(), [runSync]));

  return (
    <BandList
      band={
        <>
          <AppText
            role="heading"
            variant="headline"
            color="onBrand"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('fundraising.title')}
          </AppText>
          {totals && <TotalsBand {...totals} />}
        </>
      }
      header={
        <>
          {totals && <SessionSyncStatus showsOnlyFailure />}
          {isGoalReached && (
            <Notice
              icon="party-popper"
              tone="positive"
              title={t('fundraising.goalReachedTitle')}
              message={t('fundraising.goalReachedMessage')}
            />
          )}
          {totals && <SchoolDaysNotice {...totals} />}
          <FundraisingLinks />
          {totals ? <SupportersHeading count={supporters.length} /> : <FirstSyncPlaceholder />}
        </>
      }
      data={supporters}
      keyExtractor={(pledge) => pledge.id}
      renderRow={(pledge, index) => (
        <ListCell index={index} rowCount={supporters.length}>
          <SupporterRow pledge={pledge} />
        </ListCell>
      )}
      onRefresh={runSync}
    />
  );
}
