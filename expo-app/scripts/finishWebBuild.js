const { readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const zlib = require('node:zlib');
const { buildServiceWorker } = require('./buildServiceWorker');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|json|ttf|wasm|ico)$/;

async function compressFile(filePath) {
  const content = await readFile(filePath);
  await writeFile(
    `${filePath}.gz`,
    await promisify(zlib.gzip)(content, { level: zlib.constants.Z_BEST_COMPRESSION }),
  );
  await writeFile(`${filePath}.br`, await promisify(zlib.brotliCompress)(content));
}

async function finishWebBuild() {
  await buildServiceWorker(OUTPUT_DIRECTORY);
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  const compressibleNames = fileNames.filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName));
  await Promise.all(compressibleNames.map((fileName) => compressFile(path.join(OUTPUT_DIRECTORY, fileName))));
}

finishWebBuild();
