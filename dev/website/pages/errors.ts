import type { Context } from 'hono';
import { html } from 'hono/html';
import { HTTPException } from 'hono/http-exception';

import { ApiError } from '../shared/apiClient';
import { type Html, renderPage } from '../shared/layout';

function renderMessage(title: string, subtitle: string): Html {
  return renderPage(
    { title, subtitle },
    html`<a class="button tonal" href="/">See the leaderboard</a>`,
  );
}

export async function renderNotFoundPage(context: Context): Promise<Response> {
  const message = 'Check the link. The walker or team may also have left the event.';
  return context.html(renderMessage('Page not found', message), 404);
}

export async function renderErrorPage(error: Error, context: Context): Promise<Response> {
  // Forms are validated before an API call, so a 400 means a malformed id in the address.
  if (error instanceof ApiError && [400, 404].includes(error.status)) {
    return renderNotFoundPage(context);
  }
  if (error instanceof HTTPException && error.status === 413) {
    return context.html(renderMessage('That is too much text', 'Go back and shorten it.'), 413);
  }
  console.error(error);
  return context.html(renderMessage('Something went wrong', 'Reload the page to try again.'), 500);
}
