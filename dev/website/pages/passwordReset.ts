import { FirebaseError } from 'firebase/app';
import { confirmPasswordReset, sendPasswordResetEmail } from 'firebase/auth';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';

import { auth, findResetCode, getAuthFieldErrors } from '../shared/auth';
import { emailSchema, newPasswordSchema, PASSWORD_HINT } from '../shared/fieldSchemas';
import {
  EMPTY_FORM,
  type FormState,
  parseForm,
  renderEmailField,
  renderField,
  renderForm,
} from '../shared/forms';
import { type Html, renderNotice, renderPage } from '../shared/layout';

function renderRequestPage(form: FormState): Html {
  return renderPage(
    { title: 'Reset your password', subtitle: 'We will e-mail you a link to choose a new one.' },
    renderForm('Send the link', [renderEmailField(form)]),
  );
}

function renderSentPage(email: string, resetCode: string | undefined): Html {
  const content = resetCode
    ? html`${renderNotice('This stand-in sends no e-mail. Here is the link that it would contain.')}
        <a class="button" href="/reset-password/${resetCode}">Choose a new password</a>`
    : html`<a class="button tonal" href="/reset-password">Try another address</a>`;
  return renderPage(
    { title: 'Check your e-mail', subtitle: `If ${email} has an account, a link is on its way.` },
    content,
  );
}

function renderNewPasswordPage(form: FormState): Html {
  const passwordField = renderField(form, {
    name: 'password',
    label: 'New password',
    hint: PASSWORD_HINT,
    type: 'password',
    autocomplete: 'new-password',
  });
  return renderPage(
    { title: 'Choose a new password', subtitle: 'It works here and in the Twende app.' },
    html`${renderForm('Save password', [passwordField])}
      <a class="button tonal" href="/reset-password">Ask for a new link</a>`,
  );
}

function renderSuccessPage(): Html {
  return renderPage(
    {
      title: 'Password changed',
      subtitle: 'Close this page and sign in to the Twende app.',
      scene: 'nairobi',
    },
    html``,
  );
}

function ignoreUnknownEmail(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
}

export const passwordResetRoutes = new Hono()
  .get('/', (context) => context.html(renderRequestPage(EMPTY_FORM)))
  .post('/', async (context) => {
    const form = await parseForm(context.req, z.object({ email: emailSchema }));
    if (!form.data) return context.html(renderRequestPage(form), 400);

    const { email } = form.data;
    await sendPasswordResetEmail(auth, email).catch(ignoreUnknownEmail);
    return context.html(renderSentPage(email, await findResetCode(email)));
  })
  .get('/:code', (context) => context.html(renderNewPasswordPage(EMPTY_FORM)))
  .post('/:code', async (context) => {
    const form = await parseForm(context.req, z.object({ password: newPasswordSchema }));
    if (!form.data) return context.html(renderNewPasswordPage(form), 400);

    try {
      await confirmPasswordReset(auth, context.req.param('code'), form.data.password);
      return context.html(renderSuccessPage());
    } catch (error) {
      const errors = getAuthFieldErrors(error);
      return context.html(renderNewPasswordPage({ ...form, errors }), 400);
    }
  });
