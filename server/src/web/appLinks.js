import { PAGE_ROOTS } from './pages.js';

/** The files that iOS and Android read before they let the phone app open this server's links. */
export function serveAppLinks(app, { appId, appleTeamId, androidCertificates }) {
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', (request, response) => {
      const components = PAGE_ROOTS.map((root) => ({ '/': `/${root}/*` }));
      response.json({ applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } });
    });
  }

  if (androidCertificates) {
    app.get('/.well-known/assetlinks.json', (request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: appId,
            sha256_cert_fingerprints: androidCertificates,
          },
        },
      ]);
    });
  }
}
