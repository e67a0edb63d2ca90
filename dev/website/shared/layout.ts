import { html } from 'hono/html';

import { darkColors, lightColors } from '../../../src/shared/design/colors';

/** The `html` tag escapes every interpolated string. */
export type Html = ReturnType<typeof html>;

interface PageOptions {
  title: string;
  subtitle: string | Html;
  scene?: 'nairobi' | 'limuru' | 'naivasha' | 'lake-nakuru';
  headerContent?: Html;
}

function renderColorVariables(colors: Record<string, string>): string[] {
  return Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
}

export function renderPage(
  { title, subtitle, scene, headerContent }: PageOptions,
  content: Html,
): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Twende</title>
        <link rel="icon" href="/artwork/app-icon.svg" />
        <link rel="stylesheet" href="/styles/layout.css" />
        <link rel="stylesheet" href="/styles/components.css" />
        <link rel="stylesheet" href="/styles/forms.css" />
        <style>
          :root { ${renderColorVariables(lightColors)} }
          @media (prefers-color-scheme: dark) { :root { ${renderColorVariables(darkColors)} } }
        </style>
      </head>
      <body>
        <nav><a class="logo" href="/">Twende</a><a href="/register">Join the walk</a></nav>
        <header>
          ${scene && html`<img src="/artwork/${scene}.svg" alt="" />`}
          <div>
            <h1>${title}</h1>
            <p>${subtitle}</p>
            ${headerContent}
          </div>
        </header>
        <main>${content}</main>
        <footer>
          <small>A stand-in for the charity's website. No money changes hands.</small>
          <a href="/privacy">Privacy</a>
        </footer>
      </body>
    </html>`;
}

export function renderNotice(message: string): Html {
  return html`<p class="notice" role="status">${message}</p>`;
}

export function renderFigures(valuesByLabel: Record<string, string | number>): Html {
  const figures = Object.entries(valuesByLabel).map(
    ([label, value]) => html`<li><b>${value}</b> ${label}</li>`,
  );
  return html`<ul class="figures">
    ${figures}
  </ul>`;
}
