import { buildFundraisingUrl } from '@twende/core';
import { createUserWithEmailAndPassword, updateProfile } from 'firebase/auth';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';

import { displayNameSchema } from '../../../functions/src/website/requests';
import { type PublicProfile, putProfile } from '../shared/apiClient';
import { auth, getAuthFieldErrors } from '../shared/auth';
import { emailSchema, nameSchema, newPasswordSchema, PASSWORD_HINT } from '../shared/fieldSchemas';
import {
  EMPTY_FORM,
  type FormState,
  parseForm,
  renderEmailField,
  renderField,
  renderForm,
} from '../shared/forms';
import { type Html, renderPage } from '../shared/layout';

const registrationSchema = z.object({
  displayName: nameSchema.pipe(
    z
      .string()
      .refine(
        (name) => displayNameSchema.safeParse(name).success,
        'Enter your name. It is public, so it cannot be an e-mail address.',
      ),
  ),
  email: emailSchema,
  password: newPasswordSchema,
});

function renderRegistrationPage(form: FormState): Html {
  return renderPage(
    { title: 'Join the walk', subtitle: 'One account works here and in the Twende app.' },
    renderForm('Register', [
      renderField(form, {
        name: 'displayName',
        label: 'Your name',
        hint: 'Shown on your fundraising page',
        autocomplete: 'name',
      }),
      renderEmailField(form),
      renderField(form, {
        name: 'password',
        label: 'Password',
        hint: PASSWORD_HINT,
        type: 'password',
        autocomplete: 'new-password',
      }),
    ]),
  );
}

function renderWelcomePage({ displayName, slug }: PublicProfile): Html {
  return renderPage(
    {
      title: `Karibu, ${displayName}!`,
      subtitle: 'You are registered. Close this page and sign in to the Twende app.',
      scene: 'nairobi',
    },
    html`<a class="button tonal" href="${buildFundraisingUrl('', slug)}"
      >See your fundraising page</a
    >`,
  );
}

export const registrationRoutes = new Hono()
  .get('/', (context) => context.html(renderRegistrationPage(EMPTY_FORM)))
  .post('/', async (context) => {
    const form = await parseForm(context.req, registrationSchema);
    if (!form.data) return context.html(renderRegistrationPage(form), 400);

    const { displayName, email, password } = form.data;
    try {
      const { user } = await createUserWithEmailAndPassword(auth, email, password);
      // The profile takes its name and slug from the account.
      await updateProfile(user, { displayName });
      return context.html(renderWelcomePage(await putProfile(user.uid, {})));
    } catch (error) {
      const errors = getAuthFieldErrors(error);
      return context.html(renderRegistrationPage({ ...form, errors }), 400);
    }
  });
