import { buildFundraisingUrl, CENTS_PER_UNIT } from '@twende/core';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { Hono } from 'hono';
import { z } from 'zod';

import { fetchWalker, putProfile, type WalkerPage } from '../shared/apiClient';
import { auth, getAuthFieldErrors } from '../shared/auth';
import { createAmountSchema, emailSchema } from '../shared/fieldSchemas';
import {
  type FormState,
  parseForm,
  renderEmailField,
  renderField,
  renderForm,
} from '../shared/forms';
import { type Html, renderPage } from '../shared/layout';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

function renderGoalPage({ displayName, currency }: WalkerPage, form: FormState): Html {
  return renderPage(
    { title: 'Set your goal', subtitle: `Confirm with the login of ${displayName}.` },
    renderForm('Save goal', [
      renderField(form, {
        name: 'goal',
        label: `Goal (${currency})`,
        hint: 'Leave it empty for no goal',
        inputMode: 'decimal',
      }),
      renderEmailField(form),
      renderField(form, {
        name: 'password',
        label: 'Password',
        type: 'password',
        autocomplete: 'current-password',
      }),
    ]),
  );
}

/** The API trusts the website, so the website must authenticate the user. Returns null if valid. */
async function validateOwner(
  { walkerId }: WalkerPage,
  { email, password }: z.infer<typeof credentialsSchema>,
): Promise<FormState['errors'] | null> {
  try {
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    return user.uid === walkerId ? null : { email: 'This page belongs to another account' };
  } catch (error) {
    return getAuthFieldErrors(error);
  }
}

export const goalRoutes = new Hono()
  .get('/:slug/goal', async (context) => {
    const walker = await fetchWalker(context.req.param('slug'));
    const goal = walker.goalAmountCents > 0 ? String(walker.goalAmountCents / CENTS_PER_UNIT) : '';
    return context.html(renderGoalPage(walker, { values: { goal }, errors: {} }));
  })
  .post('/:slug/goal', async (context) => {
    const walker = await fetchWalker(context.req.param('slug'));
    const schema = credentialsSchema.extend({ goal: createAmountSchema(walker.currency, 0) });
    const form = await parseForm(context.req, schema);
    if (!form.data) return context.html(renderGoalPage(walker, form), 400);
    const errors = await validateOwner(walker, form.data);
    if (errors) return context.html(renderGoalPage(walker, { ...form, errors }), 403);

    await putProfile(walker.walkerId, { goalAmountCents: form.data.goal ?? 0 });
    return context.redirect(buildFundraisingUrl('', walker.slug), 303);
  });
