const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const PAGE_POLICY =
  "default-src data: blob:; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'";

function buildPage(script) {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}">
<main style="position: absolute; inset: 0; overflow: auto"></main>
<script>${script}</script>
<script>pdfRenderer.connectToApp(document.querySelector('main'))</script>`;
}

function writeOutput(filePath, content) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/**
 * Bundles pdf.js apart from the app, because it runs in a browser engine and only when a PDF is opened:
 * as a script in the `public` directory of `projectDirectory`, and as a page asset for a phone's WebView.
 */
function buildPdfRenderer(projectDirectory) {
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    globalName: 'pdfRenderer',
    target: 'es2022',
    loader: { '.wasm': 'binary', '.pfb': 'binary' },
    logLevel: 'error',
  });
  const script = outputFiles[0].text;
  writeOutput(path.join(projectDirectory, 'public/vendor/pdf-renderer.js'), script);
  writeOutput(path.join(__dirname, 'dist/page.html'), buildPage(script));
}

module.exports = { buildPdfRenderer };
