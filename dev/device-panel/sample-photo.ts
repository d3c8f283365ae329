const PALETTES = [
  { sky: '#F7C58F', haze: '#FDEBC8', sun: '#F59A45', far: '#E6B896', peak: '#C48A6C' },
  { sky: '#B9D9EA', haze: '#EEF4F0', sun: '#FFFFFF', far: '#B7CBD8', peak: '#8AA5B9' },
  { sky: '#E9C3CD', haze: '#FCE8D8', sun: '#FFF6DC', far: '#CDB0BD', peak: '#9C8299' },
] as const;

function drawPine(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="#1E4634"
    d="M0-44 10-26H5l10 15H8L19 4H2v8h-4V4h-17l11-15h-7l10-15h-5z"/>`;
}

/** A mountain scene, as a data URI, whose subject survives both a wide and a square crop. */
export function createSamplePhoto(photoIndex: number): string {
  const { sky, haze, sun, far, peak } = PALETTES[photoIndex % PALETTES.length] ?? PALETTES[0];
  const mirror = photoIndex % 2 === 0 ? '' : 'translate(400) scale(-1 1)';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset=".6" stop-color="${haze}"/></linearGradient>
    <rect width="400" height="300" fill="url(#sky)"/>
    <g transform="${mirror}">
      <circle cx="300" cy="102" r="20" fill="${sun}"/>
      <path d="M0 150l48-34 44 30 150 6 44-20 30 14 44-34 40 32v156H0z" fill="${far}"/>
      <path d="M20 200l82-72 22 14 58-64 54 66 18-10 86 66z" fill="${peak}"/>
      <path d="M182 78l54 66 18-10 86 66H196l-18-50 12-34z" opacity=".12"/>
      <path d="M182 78l27 33-14-5-8 12-9-13-11 9-5-6-9 2z" fill="#FAF8F2"/>
      <path d="M0 180q90-22 200 4t200-12v128H0z" fill="#7FAE8E"/>
      <path d="M0 212q120-26 230-8t170-6v102H0z" fill="#4E8A6F"/>
      <path d="M0 262q200-38 400 0v38H0z" fill="#2C5E47"/>
      <path d="M232 226l22-32h30l22 32z" fill="#F08A3C"/>
      <path d="M232 226l22-32 22 32z" fill="#FBB468"/><path d="M247 226l7-18 7 18z" fill="#7A3412"/>
      ${drawPine(38, 216, 1.2)}${drawPine(74, 220, 0.8)}${drawPine(352, 218, 1.1)}${drawPine(382, 224, 0.8)}
    </g></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
