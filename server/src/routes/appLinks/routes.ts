import { APP_ID, APP_SCHEME_ROOT, appLinkUrl, readAppLink } from '@turnout/core/appLinks';
import { refuse } from '@turnout/core/refusal';

import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { PUBLIC } from '../../http/authentication';
import { html } from '../../pages/html';
import { browserLocale, sendPage } from '../../pages/sendPage';
import { translator } from '../../translator';

const LINK_PATHS = ['/join/:code', '/match/:id', '/sign-in'];

/** The files that let a phone open our links in the app, and the pages for where it does not. */
export function appLinkRoutes(api: Api, { settings }: Dependencies) {
  const { PUBLIC_URL, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS, APP_STORE_URL, PLAY_STORE_URL } =
    settings;

  // These look nothing up, so they spend no sign-in link and confirm no invite code.
  for (const path of LINK_PATHS) {
    api.get(path, { config: PUBLIC }, (request, reply) => {
      const link = readAppLink(PUBLIC_URL, PUBLIC_URL + request.url) ?? refuse('not_found');
      const locale = browserLocale(request);
      const t = translator.getFixedT(locale, 'appLinkPages');
      const body = html`<div class="card">
        <p>${t(`${link.kind}.message`)}</p>
        ${link.kind === 'join' && html`<h2>${link.value}</h2>`}
        <a class="button primary" href="${appLinkUrl(APP_SCHEME_ROOT, link)}">${t('open')}</a>
        ${APP_STORE_URL && html`<a class="button" href="${APP_STORE_URL}">${t('appStore')}</a>`}
        ${PLAY_STORE_URL && html`<a class="button" href="${PLAY_STORE_URL}">${t('playStore')}</a>`}
      </div>`;
      return sendPage(reply, { locale, title: t(`${link.kind}.title`), body });
    });
  }

  api.get('/.well-known/apple-app-site-association', { config: PUBLIC }, () => {
    const apps = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [];
    const components = LINK_PATHS.map(path => ({ '/': path.replace(/:\w+/, '*') }));
    return { applinks: { details: [{ appIDs: apps, components }] }, webcredentials: { apps } };
  });

  api.get('/.well-known/assetlinks.json', { config: PUBLIC }, () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS?.split(/[\s,]+/) ?? [],
      },
    },
  ]);
}
