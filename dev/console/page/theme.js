import { palettes } from '@tenlo/domain/palettes';

/** Defines the app's colours as CSS variables. A `data-tone` attribute selects a tone's colours. */
export function applyTheme() {
  document.adoptedStyleSheets = Object.entries(palettes).map(([scheme, { tones, ...colors }]) => {
    const styleSheet = new CSSStyleSheet({ media: `(prefers-color-scheme: ${scheme})` });
    styleSheet.insertRule(buildRule(':root', colors));
    for (const [name, tone] of Object.entries(tones)) {
      styleSheet.insertRule(buildRule(`[data-tone=${name}]`, tone));
    }
    return styleSheet;
  });
}

function buildRule(selector, colors) {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `${selector} { ${declarations.join(' ')} }`;
}
