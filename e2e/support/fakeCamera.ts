import { rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { findChromium } from './chromium';
import { test as baseTest } from './fixtures';

const VIDEO_PATH = path.join(os.tmpdir(), `loadcall-camera-${process.pid}.y4m`);
const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const NEUTRAL_CHROMA = 128;

async function writeQrVideo(payload: string) {
  const luma = await sharp(await QRCode.toBuffer(payload, { width: FRAME_HEIGHT, margin: 12 }))
    .resize(FRAME_WIDTH, FRAME_HEIGHT, { fit: 'contain', background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F30:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(VIDEO_PATH, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]));
}

/** Runs Chromium with a fake camera. Call `setCameraQrCode` before the page opens the camera. */
export const test = baseTest.extend<{ setCameraQrCode: (payload: string) => Promise<void> }>({
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
  setCameraQrCode: async ({ context }, use) => {
    await context.grantPermissions(['camera']);
    await use(writeQrVideo);
    await rm(VIDEO_PATH, { force: true });
  },
});
