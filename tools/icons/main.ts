import { writeFile } from "node:fs/promises";

import sharp from "sharp";

interface Inks {
  cap: string;
  shade: string;
  patch: string;
  thread: string;
}

const BLAZE = "#e2560f";
const ON_BLAZE: Inks = { cap: "#fcf7ec", shade: "#dccfb6", patch: "#2b1c11", thread: "#ff9a55" };
/** Reads on both the light and the dark background. */
const ON_CANVAS: Inks = { cap: BLAZE, shade: "#a83a05", patch: "#2b1c11", thread: "#fcf7ec" };
/** As a mask: white is kept and black is cut out. */
const STENCIL: Inks = { cap: "#fff", shade: "#fff", patch: "#000", thread: "#fff" };

const hexagon = (width: number, height: number, tip: number): string =>
  `M${-width} 0 L${tip - width} ${-height} H${width - tip} L${width} 0 L${width - tip} ${height} H${tip - width} Z`;

/** A trucker cap, three-quarters on, wearing a stitched patch. It spans about 900 units around the origin. */
function cap({ cap, shade, patch, thread }: Inks): string {
  return `<g transform="translate(-522 -520)" stroke-linejoin="round" stroke-linecap="round">
    <path d="M556 244 a38 24 0 0 1 76 4 z" fill="${cap}"/>
    <path d="M740 646 C800 646 868 638 920 616 C934 430 850 280 640 260 C742 330 770 480 740 646 Z" fill="${shade}"/>
    <path d="M268 566 C268 470 280 392 316 340 C366 272 470 254 590 258 C716 310 748 470 720 644
      C600 566 420 540 268 566 Z" fill="${cap}"/>
    <path d="M258 590 C410 560 600 588 712 668 C660 730 590 790 524 796 C470 800 430 760 360 734
      C280 704 196 716 118 738 C96 742 92 724 104 708 C140 660 196 614 258 590 Z" fill="${cap}"/>
    <g transform="translate(484 430) skewY(3.5)">
      <path d="${hexagon(142, 78, 46)}" fill="${patch}" stroke="${patch}" stroke-width="18"/>
      <path d="${hexagon(121, 61, 37)}" fill="none" stroke="${thread}" stroke-width="8" stroke-dasharray="15 16.04"/>
      <path d="M-62 30 L-18 -32 L6 0 L24 -20 L62 30 Z" fill="${thread}" stroke="${thread}" stroke-width="5"/>
    </g>
  </g>`;
}

const ground = (radius = 0): string =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${BLAZE}"/>`;
const scaled = (scale: number, drawing: string): string => `<g transform="scale(${scale})">${drawing}</g>`;

async function write(file: string, sizePx: number, drawing: string, opaque = false): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">${drawing}</svg>`;
  const image = sharp(Buffer.from(svg)).resize(sizePx);
  await writeFile(file, await (opaque ? image.removeAlpha() : image).png().toBuffer());
}

// Android's launchers and splash screen keep only a circle of about 61% of the width, and maskable web icons 80%.
const icon = ground() + scaled(0.94, cap(ON_BLAZE));
const stencil = `<mask id="cap">${scaled(0.62, cap(STENCIL))}</mask><g mask="url(#cap)">${ground()}</g>`;

void Promise.all([
  write("assets/icons/icon.png", 1024, icon, true),
  write("assets/icons/adaptive.png", 1024, scaled(0.62, cap(ON_BLAZE))),
  write("assets/icons/monochrome.png", 1024, stencil),
  write("assets/icons/splash.png", 1024, scaled(0.8, cap(ON_CANVAS))),
  write("assets/icons/favicon.png", 96, ground(200) + scaled(1.08, cap(ON_BLAZE))),
  write("public/icons/180.png", 180, icon, true),
  write("public/icons/192.png", 192, icon, true),
  write("public/icons/512.png", 512, ground() + scaled(0.82, cap(ON_BLAZE)), true),
]);
