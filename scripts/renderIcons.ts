import { chromium } from "@playwright/test";
import { LOGO } from "@/constants/logo";
import { colors } from "@/constants/theme";
import { findChromium } from "./findChromium";

type IconSpec = {
  path: string;
  size: number;
  logoScale: number;
  background?: string;
  color?: string;
};

const ICONS: IconSpec[] = [
  { path: "assets/images/icon.png", size: 1024, logoScale: 0.66, background: colors.screen },
  { path: "assets/images/adaptive-icon.png", size: 1024, logoScale: 0.46 },
  { path: "assets/images/splash.png", size: 1024, logoScale: 0.66 },
  { path: "assets/images/notification-icon.png", size: 96, logoScale: 0.9, color: "white" },
  { path: "dev/public/favicon.png", size: 48, logoScale: 0.9, background: colors.screen },
];

function buildIconHtml({ logoScale, background = "transparent", color }: IconSpec): string {
  const { outlinePath, strokeWidth, dot } = LOGO;
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg viewBox="0 0 100 100" width="${logoScale * 100}%">
      <path d="${outlinePath}" fill="none" stroke="${color ?? colors.brand}"
        stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${color ?? colors.foreground}"/>
    </svg></body>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({
      path: icon.path,
      omitBackground: !icon.background,
    });
  }
  await browser.close();
}

void renderIcons();
