import { buildFundraisingUrl } from '@twende/core';
import { html } from 'hono/html';

import { getInitials } from '../../../src/shared/utils/getInitials';
import type { ValuedPledge, WalkerPage } from '../shared/apiClient';
import { formatCount, formatMoney } from '../shared/formats';
import type { Html } from '../shared/layout';

const FIXED_DECIMALS = { hasFixedDecimals: true };

function describeTerms({ type, amountCents, capCents }: ValuedPledge, currency: string): string {
  if (type === 'fixed') return 'Fixed amount';
  const rate = `${formatMoney(amountCents, currency, FIXED_DECIMALS)} per km`;
  return capCents === null ? rate : `${rate}, up to ${formatMoney(capCents, currency)}`;
}

function renderPaymentForm(pledge: ValuedPledge, slug: string): Html {
  const action = `${buildFundraisingUrl('', slug)}/payments/${encodeURIComponent(pledge.id)}`;
  return html`<form method="post" action="${action}">
    <button class="link">Mark paid</button>
  </form>`;
}

function renderSupporter(pledge: ValuedPledge, { slug, currency }: WalkerPage): Html {
  const name = pledge.supporterName || 'Anonymous';
  return html`<li class="row">
    <span class="avatar" aria-hidden="true">${getInitials(name)}</span>
    <div class="row-text"><b>${name}</b><small>${describeTerms(pledge, currency)}</small></div>
    <div class="row-value">
      <b>${formatMoney(pledge.valueCents, currency, FIXED_DECIMALS)}</b>
      ${pledge.status === 'paid' ? html`<small>Paid</small>` : renderPaymentForm(pledge, slug)}
    </div>
  </li>`;
}

export function renderSupporters(walker: WalkerPage): Html {
  const { pledges } = walker;
  if (pledges.length === 0) return html`<p class="card">No supporters yet. Be the first!</p>`;
  return html`<h2>${formatCount(pledges.length, 'supporter')}</h2>
    <ul class="card list">
      ${pledges.map((pledge) => renderSupporter(pledge, walker))}
    </ul>`;
}
