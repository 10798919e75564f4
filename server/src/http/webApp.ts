import path from 'node:path';
import express, { type Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported web app from `webDirectory`, with its `index.html` for every app route. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = express.Router();
  router.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // The QR reader and the PDF renderer compile WebAssembly.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          // React Native for Web injects its style sheet at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'blob:', 'data:'],
          connectSrc: ["'self'", 'blob:', 'data:'],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'self'"],
        },
      },
    }),
  );
  // Phones verify app links here, and require JSON also of Apple's file, which has no extension.
  router.use(
    '/.well-known',
    express.static(path.join(webDirectory, '.well-known'), {
      setHeaders: (response) => response.setHeader('Content-Type', 'application/json'),
    }),
  );
  router.use(
    expressStaticGzip(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders: (response, filePath) => {
          const isImmutable = HASHED_FILE_PATTERN.test(path.basename(filePath));
          response.setHeader(
            'Cache-Control',
            isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  );
  router.get('/{*path}', (request, response, next) => {
    if (path.extname(request.path)) return next();
    response.sendFile('index.html', { root: webDirectory, headers: { 'Cache-Control': 'no-cache' } });
  });
  return router;
}
