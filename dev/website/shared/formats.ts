import { createLocaleFormats } from '../../../src/shared/i18n/localeFormats';

export { formatCount } from '../../../functions/src/admin/shared/formats';
export const { formatKm, formatMoney } = createLocaleFormats('en');
