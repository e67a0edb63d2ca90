import { html } from 'hono/html';
import { z } from 'zod';

import type { PledgeRequest } from '../../../functions/src/website/requests';
import { createAmountSchema, nameSchema } from '../shared/fieldSchemas';
import { type FormState, renderField, renderForm } from '../shared/forms';
import type { Html } from '../shared/layout';

const LABELS_BY_TYPE = { perKm: 'Per km', fixed: 'Fixed sum' };

type PledgeFormData = Omit<PledgeRequest, 'walkerId'> & { pledgeId: string };

export function createPledgeFormSchema(currency: string): z.ZodType<PledgeFormData> {
  const commonFields = {
    pledgeId: z.uuid(),
    supporterName: nameSchema,
    amountCents: createAmountSchema(currency).pipe(z.number('Enter an amount')),
  };
  return z.discriminatedUnion('type', [
    z.object({ ...commonFields, type: z.literal('fixed') }),
    z.object({ ...commonFields, type: z.literal('perKm'), capCents: createAmountSchema(currency) }),
  ]);
}

export function renderPledgeForm(form: FormState, currency: string): Html {
  const typeOptions = Object.entries(LABELS_BY_TYPE).map(
    ([type, label]) =>
      html`<label>
        <input type="radio" name="type" value="${type}" ${form.values.type === type && 'checked'} />
        ${label}
      </label>`,
  );
  return renderForm('Pledge', [
    html`<h2>Make a pledge</h2>
      <input type="hidden" name="pledgeId" value="${form.values.pledgeId}" autocomplete="off" />
      <div class="options" role="radiogroup" aria-label="Type of pledge">${typeOptions}</div>`,
    renderField(form, { name: 'amountCents', label: `Amount (${currency})`, inputMode: 'decimal' }),
    renderField(form, {
      name: 'capCents',
      label: 'Limit (optional)',
      hint: 'The most that you will pay, however far they walk',
      inputMode: 'decimal',
    }),
    renderField(form, {
      name: 'supporterName',
      label: 'Your name',
      hint: 'Leave it empty to stay anonymous',
      autocomplete: 'name',
    }),
  ]);
}
