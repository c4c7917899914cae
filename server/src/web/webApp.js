import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { serveAppLinks } from './appLinks.js';
import { HASHED_NAME, PAGE_PATH } from './pages.js';

const BUILT_APP = fileURLToPath(new URL('../../../app/dist', import.meta.url));

const NOT_BUILT = `<!doctype html>
<html lang="en-GB">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Hatstand</title>
<h1>Hatstand is running</h1>
<p>Its web app has not been built. Run <code>npm run build</code>, then start the server again.</p>
</html>`;

function securityHeaders(publicUrl) {
  const overTls = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its style sheet as the app runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    // Over plain HTTP, browsers ignore these three and complain of them in the console.
    strictTransportSecurity: overTls && { includeSubDomains: false },
    crossOriginOpenerPolicy: overTls,
    originAgentCluster: overTls,
  });
}

function setCaching(response, path) {
  const neverChanges = HASHED_NAME.test(basename(path));
  response.setHeader('Cache-Control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the built web app. It comes after the API's routes, so that they never pay for it. */
export function serveWebApp(app, settings) {
  const { publicUrl, webAppDir: root = BUILT_APP } = settings;
  app.use(securityHeaders(publicUrl ?? ''));
  serveAppLinks(app, settings);

  if (!existsSync(join(root, 'index.html'))) {
    app.get(PAGE_PATH, (request, response) => response.status(503).send(NOT_BUILT));
    return;
  }

  app.get(PAGE_PATH, (request, response) => {
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root });
  });
  app.use(
    expressStaticGzip(root, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { redirect: false, setHeaders: setCaching },
    }),
  );
}
