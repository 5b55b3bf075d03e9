import { expect, test } from 'vitest';
import { html } from '../../src/modules/legal/html.js';
import { legalSlugSchema } from '../../src/modules/legal/legal.schemas.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test.each(legalSlugSchema.options)(
  "the %s page shows the app's text without a token",
  async (slug) => {
    const { body: document } = await server.api.get(`/legal/documents/${slug}`).expect(200);
    const page = await server.api.get(`/legal/${slug}`).expect(200).expect('Content-Type', /html/);

    for (const { heading, paragraphs = [], items = [] } of document.sections) {
      for (const text of [heading, ...paragraphs, ...items]) {
        expect(page.text).toContain(html`${text}`.source);
      }
    }
  },
);

test('the contact page links to SUPPORT_EMAIL', async () => {
  expect((await server.api.get('/legal/contact')).text).toContain('mailto:support@lapel.example');
});

test('without SUPPORT_EMAIL, the contact page points to the store listing', async () => {
  server.context.settings.SUPPORT_EMAIL = undefined;
  expect((await server.api.get('/legal/contact')).text).toContain('in your app store');
});

test('an unknown document is refused by name', async () => {
  const response = await server.api.get('/legal/documents/cookies');
  expect([response.status, response.body.details.parameter]).toEqual([400, 'slug']);
});
