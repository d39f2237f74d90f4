// Writes the launcher and notification icons of both platforms from the mark.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const MARK_PATH = 'assets/brand/mark.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON = 'ios/Balcao/Images.xcassets/AppIcon.appiconset/icon.png';
const BRAND_COLOR = '#0F3D24';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** `markScale` is the fraction of the icon's width that the mark covers. */
async function renderIcon({ size, markScale, background = '#00000000' }) {
  const markSize = 2 * Math.round((size * markScale) / 2);
  const mark = await sharp(MARK_PATH).resize(markSize).toBuffer();
  return sharp({
    create: { width: size, height: size, channels: 4, background },
  }).composite([{ input: mark }]);
}

async function writeAndroidIcon(resourcePath, options) {
  const outputPath = path.join(ANDROID_RESOURCES, resourcePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await (await renderIcon(options)).toFile(outputPath);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await writeAndroidIcon(`mipmap-${density}/ic_launcher.png`, {
    size: 48 * scale,
    markScale: 0.66,
    background: BRAND_COLOR,
  });
  // A launcher's mask can cut everything outside the central 66 dp circle.
  await writeAndroidIcon(`mipmap-${density}/ic_launcher_foreground.png`, {
    size: 108 * scale,
    markScale: 0.44,
  });
  // Android draws only the alpha channel of a notification icon.
  await writeAndroidIcon(`drawable-${density}/ic_notification.png`, {
    size: 24 * scale,
    markScale: 0.92,
  });
}

// The App Store rejects an icon with an alpha channel.
const iosIcon = await renderIcon({
  size: 1024,
  markScale: 0.66,
  background: BRAND_COLOR,
});
await iosIcon.removeAlpha().toFile(IOS_ICON);
