import type { HonoRequest } from 'hono';
import { html } from 'hono/html';
import type { z } from 'zod';

import type { Html } from './layout';

export interface FormState {
  values: Record<string, string>;
  errors: Record<string, string>;
}

interface FieldOptions {
  name: string;
  label: string;
  hint?: string;
  type?: 'text' | 'email' | 'password';
  inputMode?: 'decimal';
  autocomplete?: string;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

/** `data` is undefined when a field is invalid. */
export async function parseForm<Data>(
  request: HonoRequest,
  schema: z.ZodType<Data>,
): Promise<FormState & { data?: Data }> {
  const values = Object.fromEntries(new URLSearchParams(await request.text()));
  const { data, error } = schema.safeParse(values);
  const issues = error?.issues ?? [];
  const errors = Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message]));
  return { values, errors, data };
}

export function renderField(form: FormState, options: FieldOptions): Html {
  const { name, label, hint, type = 'text', inputMode, autocomplete = 'off' } = options;
  const error = form.errors[name];
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      value="${type === 'password' ? '' : form.values[name]}"
      autocomplete="${autocomplete}"
      aria-describedby="${name}-message"
      ${inputMode && html`inputmode="${inputMode}"`}
      ${error && html`aria-invalid="true" autofocus`}
    />
    <small id="${name}-message">${error ?? hint}</small>
  </div>`;
}

export function renderEmailField(form: FormState): Html {
  return renderField(form, {
    name: 'email',
    label: 'E-mail',
    type: 'email',
    autocomplete: 'username',
  });
}

export function renderForm(submitLabel: string, fields: Html[]): Html {
  return html`<form class="card" method="post" novalidate>
    ${fields}
    <button class="button">${submitLabel}</button>
  </form>`;
}
