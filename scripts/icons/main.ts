/** Draws the app's icons and its splash image: a fold-down seat made of metro lines. */
import path from 'node:path';
import sharp from 'sharp';
import { ASSETS_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { writeOutputFiles } from '../common/writeOutputFiles';

interface SeatColors {
  back: string;
  seat: string;
  strut: string;
}

const FULL_COLORS: SeatColors = { back: '#FFFFFF', seat: '#FFBE00', strut: '#FF82B4' };
const MONOCHROME_COLORS: SeatColors = { back: '#FFFFFF', seat: '#FFFFFF', strut: '#FFFFFF' };
/** Keeps the seat inside the 66 dp circle that every Android launcher mask leaves visible. */
const ADAPTIVE_ICON_SCALE = 0.66;

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="blue" x2="0" y2="1">
      <stop stop-color="#0A74F0"/><stop offset="1" stop-color="#00409E"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#blue)"/>`;
}

function drawSeat({ back, seat, strut }: SeatColors, scale: number): string {
  return `
    <mask id="stations" maskUnits="userSpaceOnUse" x="0" y="0" width="1024" height="1024">
      <rect width="1024" height="1024" fill="white"/>
      <circle cx="350" cy="548" r="52"/><circle cx="350" cy="222" r="26"/>
      <circle cx="350" cy="802" r="26"/><circle cx="730" cy="548" r="26"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <g mask="url(#stations)" fill="none" stroke-width="108" stroke-linecap="round">
        <path d="M350 802 604 548" stroke="${strut}" stroke-width="72"/>
        <path d="M350 548H730" stroke="${seat}"/>
        <path d="M350 222V802" stroke="${back}"/>
        <circle cx="350" cy="548" r="100" fill="${back}"/>
      </g>
    </g>`;
}

function renderPng(content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toBuffer();
}

void runCommand(async () => {
  writeOutputFiles(path.join(ASSETS_DIRECTORY, 'images'), {
    'icon.png': await renderPng(drawBackground(0) + drawSeat(FULL_COLORS, 1)),
    'splash.png': await renderPng(drawBackground(230) + drawSeat(FULL_COLORS, 1)),
    'adaptive-icon.png': await renderPng(drawSeat(FULL_COLORS, ADAPTIVE_ICON_SCALE)),
    'monochrome-icon.png': await renderPng(drawSeat(MONOCHROME_COLORS, ADAPTIVE_ICON_SCALE)),
  });
});
