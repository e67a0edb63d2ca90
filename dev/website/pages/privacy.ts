import { Hono } from 'hono';
import { html } from 'hono/html';

import { renderPage } from '../shared/layout';

const PARAGRAPHS_BY_HEADING = {
  'What the app reads':
    'Your daily steps and your walking and running distance. It never asks for your location.',
  'What we store':
    'Your name, e-mail address, goal, team and pledges, and your totals for each day of the event. With notifications on, we also store an identifier for your phone.',
  'What others see':
    'Your fundraising page shows your name, team, total distance and supporters. Your e-mail address and daily steps are never public.',
  'Deleting your account':
    'Choose Delete account in the app’s Settings. Your login and activity are erased. Pledges keep their amounts and lose all names.',
};

const sections = Object.entries(PARAGRAPHS_BY_HEADING).map(
  ([heading, paragraph]) =>
    html`<section class="card">
      <h2>${heading}</h2>
      <p>${paragraph}</p>
    </section>`,
);

export const privacyRoutes = new Hono().get('/', (context) =>
  context.html(
    renderPage(
      { title: 'Privacy policy', subtitle: 'Steps and distance, never location.' },
      html`${sections}`,
    ),
  ),
);
