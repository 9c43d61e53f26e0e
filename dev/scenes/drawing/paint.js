/** Darkens a #rrggbb colour for a factor under 1, and lightens it for one above. */
export const shadeColor = (color, factor) =>
  color.replace(/[0-9a-f]{2}/g, (channel) =>
    Math.min(255, Math.round(parseInt(channel, 16) * factor))
      .toString(16)
      .padStart(2, '0'),
  );

export const SHADOW = { fill: '#0c1220', opacity: 0.42, filter: 'url(#blur-small)' };
export const SOFT_SHADOW = { fill: '#14100c', opacity: 0.3, filter: 'url(#blur-large)' };
export const GLOW = { fill: '#fff6dd', opacity: 0.3, filter: 'url(#blur-large)' };

const defineGradient = (id, direction, colors) => {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" ${direction}>${stops.join('')}</linearGradient>`;
};

const defineBlur = (id, radius) =>
  `<filter id="${id}" x="-1" y="-1" width="3" height="3" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="${radius}"/>
  </filter>`;

export const DEFINITIONS = [
  defineGradient('sky', 'x2="0" y2="1"', ['#3f86d4', '#9cc9ef', '#f1f0e4', '#f1f0e4']),
  defineGradient('glass', 'x2="0.6" y2="1"', ['#a9cbe6', '#44617e', '#1b2838']),
  defineGradient('daylight', 'x2="0" y2="1"', ['#b9dcfa', '#f4f9fb', '#a7c98a']),
  defineGradient('steel', 'x2="1"', ['#7c838b', '#e6eaee', '#c2c8ce', '#969da5', '#555c64']),
  defineBlur('blur-small', 6),
  defineBlur('blur-large', 38),
  `<radialGradient id="cloud">
    <stop offset="0.2" stop-color="#ffffff" stop-opacity="0.75"/>
    <stop offset="1" stop-color="#ffffff" stop-opacity="0"/>
  </radialGradient>`,
  `<radialGradient id="vignette" cx="0.45" cy="0.42" r="0.8">
    <stop offset="0.5" stop-color="#0a0c14" stop-opacity="0"/>
    <stop offset="1" stop-color="#0a0c14" stop-opacity="0.45"/>
  </radialGradient>`,
].join('');

export const VIGNETTE = '<rect width="100%" height="100%" fill="url(#vignette)"/>';
