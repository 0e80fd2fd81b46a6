import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import { html } from '../../pages/html';
import { browserLocale, sendPage } from '../../pages/sendPage';
import { siteFooter } from '../../pages/siteFooter';
import { translator } from '../../translator';
import { deletionRoutes } from './deletionRoutes';

export function publicPageRoutes(api: Api, dependencies: Dependencies) {
  deletionRoutes(api, dependencies);

  for (const page of ['privacy', 'terms'] as const) {
    api.get(`/${page}`, { config: PUBLIC }, (request, reply) => {
      const locale = browserLocale(request);
      const t = translator.getFixedT(locale, 'publicPages');
      const { title, sections } = t(page, { returnObjects: true });
      const cards = Object.values(sections).map(
        ({ heading, text }) =>
          html`<section class="card">
            <h2>${heading}</h2>
            <p>${text}</p>
          </section>`,
      );
      return sendPage(reply, {
        locale,
        title,
        body: html`${cards}${siteFooter(t, dependencies.settings)}`,
      });
    });
  }
}
