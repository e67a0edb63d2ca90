import { useLocaleFormats } from '../../../shared/i18n';
import { useEvent } from '../../event';

/** Returns `formatMoney` for the event's currency. */
export function useAmountFormat(): (
  cents: number,
  options?: { hasFixedDecimals: boolean },
) => string {
  const { formatMoney } = useLocaleFormats();
  const { currency } = useEvent();
  return (cents, options) => formatMoney(cents, currency, options);
}
