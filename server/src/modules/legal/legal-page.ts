import type { Settings } from '../../settings.js';
import { html, type Html } from './html.js';
import type { LegalSection, LegalSlug } from './legal.schemas.js';
import { getLegalDocuments } from './legal.service.js';
import { pageStyle } from './page-style.js';

function renderSection({ heading, paragraphs, items, link }: LegalSection): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${paragraphs?.map((paragraph) => html`<p>${paragraph}</p>`)}
    ${
      items &&
      html`<ul>
        ${items.map((item) => html`<li>${item}</li>`)}
      </ul>`
    }
    ${link && html`<p><a href="${link.url}">${link.label}</a></p>`}
  </section>`;
}

/** Renders a document as a complete page. `introduction` replaces the document's summary. */
export function renderLegalPage(settings: Settings, slug: LegalSlug, introduction?: Html): string {
  const documents = getLegalDocuments(settings);
  const { title, summary, updatedOn, sections } = documents[slug];
  const links = Object.entries(documents).map(
    ([linkedSlug, document]) => html`<a href="/legal/${linkedSlug}">${document.title}</a>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Lapel</title>
        ${pageStyle}
      </head>
      <body>
        <header>La<span>pel</span></header>
        <main>
          <h1>${title}</h1>
          <small>Updated ${updatedOn}</small>
          <div class="card">${introduction ?? summary}</div>
          ${sections.map(renderSection)}
        </main>
        <nav>${links}</nav>
      </body>
    </html>`.source;
}
