import { randomUUID } from 'node:crypto';

import { buildFundraisingUrl, buildInvitationUrl } from '@twende/core';
import { Hono } from 'hono';
import { html } from 'hono/html';

import { fetchWalker, putPledge, type WalkerPage } from '../shared/apiClient';
import { formatKm, formatMoney } from '../shared/formats';
import { type FormState, parseForm } from '../shared/forms';
import { type Html, renderFigures, renderNotice, renderPage } from '../shared/layout';
import { createPledgeFormSchema, renderPledgeForm } from './pledgeForm';
import { renderSupporters } from './supporters';

function renderGoalBar({ raisedCents, pledgedCents, goalAmountCents, currency }: WalkerPage): Html {
  const getPercent = (cents: number): number => Math.floor((cents * 100) / goalAmountCents);
  return html`<div class="goal-bar" aria-hidden="true">
      <span class="pledged" style="width: ${getPercent(pledgedCents)}%"></span>
      <span class="raised" style="width: ${getPercent(raisedCents)}%"></span>
    </div>
    <p>
      ${getPercent(pledgedCents)}% of the ${formatMoney(goalAmountCents, currency)} goal pledged
    </p>`;
}

function renderTotals(walker: WalkerPage): Html {
  const figures = renderFigures({
    raised: formatMoney(walker.raisedCents, walker.currency),
    pledged: formatMoney(walker.pledgedCents, walker.currency),
    walked: `${formatKm(walker.totalMeters)} km`,
  });
  return html`${figures}${walker.goalAmountCents > 0 && renderGoalBar(walker)}`;
}

function renderFundraisingPage(walker: WalkerPage, form: FormState, hasPledged = false): Html {
  const { displayName, slug, team } = walker;
  const teamLink =
    team && html`with <a href="${buildInvitationUrl('', team.teamId)}">${team.name}</a>`;
  return renderPage(
    {
      title: displayName,
      subtitle: html`is walking from Nairobi to Lake Nakuru ${teamLink} to pay school fees in Kenya.`,
      scene: 'naivasha',
      headerContent: renderTotals(walker),
    },
    html`${hasPledged && renderNotice('Asante! Your pledge has been added.')}
      ${renderPledgeForm(form, walker.currency)} ${renderSupporters(walker)}
      <a class="button tonal" href="${buildFundraisingUrl('', slug)}/goal"
        >Your page? Set your goal</a
      >`,
  );
}

export const fundraisingRoutes = new Hono()
  .get('/:slug', async (context) => {
    const walker = await fetchWalker(context.req.param('slug'));
    // The form carries the pledge's id, so that a double submission creates one pledge. A cached
    // page would reuse that id for the supporter's next pledge.
    const form = { values: { pledgeId: randomUUID(), type: 'perKm' }, errors: {} };
    context.header('Cache-Control', 'no-store');
    return context.html(renderFundraisingPage(walker, form, 'pledged' in context.req.query()));
  })
  .post('/:slug', async (context) => {
    const walker = await fetchWalker(context.req.param('slug'));
    const form = await parseForm(context.req, createPledgeFormSchema(walker.currency));
    if (!form.data) return context.html(renderFundraisingPage(walker, form), 400);

    const { pledgeId, ...fields } = form.data;
    await putPledge(pledgeId, { ...fields, walkerId: walker.walkerId });
    return context.redirect(`${buildFundraisingUrl('', walker.slug)}?pledged`, 303);
  })
  // A real website does this when its payment provider confirms a payment.
  .post('/:slug/payments/:pledgeId', async (context) => {
    const { walkerId, slug, pledges } = await fetchWalker(context.req.param('slug'));
    const pledge = pledges.find(({ id }) => id === context.req.param('pledgeId'));
    if (!pledge) return context.notFound();

    const { id, supporterName, type, amountCents, capCents } = pledge;
    await putPledge(id, { walkerId, supporterName, type, amountCents, capCents, status: 'paid' });
    return context.redirect(buildFundraisingUrl('', slug), 303);
  });
