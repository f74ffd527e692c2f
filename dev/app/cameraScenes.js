export const SCENE_SIZE = { width: 1500, height: 2000 };

const COUNTER_COLOR = '#CDBFAE';
const BAR_WIDTHS = '1312213112131221311213122131121312213112';

function drawLabel(x, y, scale) {
  let barX = 14;
  const bars = [...BAR_WIDTHS].map((digit) => {
    const width = Number(digit) * 0.95;
    const bar = `<rect x="${barX}" y="14" width="${width}" height="40"/>`;
    barX += width + 1.45;
    return bar;
  });
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="#1B1B1F">
    <rect width="150" height="84" rx="6" fill="#FFF"/>${bars.join('')}
    <rect x="14" y="63" width="90" height="6" fill="#9A9A9A"/></g>`;
}

function drawScene(background, shapes) {
  const { width, height } = SCENE_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 300 400"><rect width="300" height="400" fill="${background}"/>${shapes}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** An SVG data URL for each `subject` of the camera service. */
export const SCENE_URLS = {
  face: drawScene(
    '#2B2E40',
    `<g fill="#4C506C"><ellipse cx="150" cy="180" rx="82" ry="105"/>
    <ellipse cx="150" cy="400" rx="145" ry="97"/></g>
    <g fill="#C9CBF5"><circle cx="117" cy="168" r="7"/><circle cx="183" cy="168" r="7"/></g>
    <path d="M129 230q21 12 42 0" fill="none" stroke="#C9CBF5" stroke-width="5" stroke-linecap="round"/>`,
  ),
  barcode: drawScene('#1C1D29', drawLabel(63, 151, 1.16)),
  front: drawScene(
    COUNTER_COLOR,
    `<rect x="92" y="82" width="116" height="236" rx="18" fill="#14151C"/>
    <rect x="98" y="88" width="104" height="224" rx="13" fill="#4B61C8"/>
    <circle cx="150" cy="100" r="4.5" fill="#14151C"/>`,
  ),
  back: drawScene(
    COUNTER_COLOR,
    `<rect x="92" y="82" width="116" height="236" rx="18" fill="#27304A"/>
    <g fill="#0B0D16"><circle cx="116" cy="108" r="10"/><circle cx="116" cy="135" r="10"/>
    <circle cx="116" cy="162" r="10"/></g>`,
  ),
  imei: drawScene(COUNTER_COLOR, drawLabel(45, 141, 1.4)),
  box: drawScene(
    COUNTER_COLOR,
    `<rect x="76" y="84" width="148" height="232" rx="7" fill="#F7F7FA"/>
    <rect x="110" y="110" width="80" height="13" rx="3" fill="#24252C"/>
    <rect x="117" y="148" width="66" height="128" rx="12" fill="#4B61C8"/>`,
  ),
};
