import type { ValuedPledge } from '@twende/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, ListRow } from '../../../shared/components';
import { useAmountFormat } from '../hooks/useAmountFormat';

export function SupporterRow({ pledge }: { pledge: ValuedPledge }): ReactNode {
  const { t } = useTranslation();
  const formatAmount = useAmountFormat();
  const name = pledge.supporterName.trim() || t('fundraising.anonymous');

  function describeTerms(): string {
    if (pledge.type === 'fixed') return t('fundraising.fixed');
    const amount = formatAmount(pledge.amountCents, { hasFixedDecimals: true });
    if (pledge.capCents === null) return t('fundraising.perKm', { amount });
    if (pledge.valueCents >= pledge.capCents) return t('fundraising.perKmAtCap', { amount });
    return t('fundraising.perKmWithCap', { amount, cap: formatAmount(pledge.capCents) });
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      description={describeTerms()}
      value={
        <View style={styles.value}>
          <AppText variant="title">
            {formatAmount(pledge.valueCents, { hasFixedDecimals: true })}
          </AppText>
          <AppText variant="label" color={pledge.status === 'paid' ? 'primary' : 'secondaryText'}>
            {pledge.status === 'paid' ? t('fundraising.paid') : t('fundraising.promised')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { alignItems: 'flex-end', marginLeft: 'auto' } });
