import { palettes } from '@tenlo/domain/palettes';
import escapeHtml from 'escape-html';

function renderColorVariables({ tones, ...colors }) {
  const variables = Object.entries({ ...colors, brandFill: tones.brand.fill });
  return variables.map(([name, color]) => `--${name}: ${color};`).join(' ');
}

const STYLE_SHEET = `
  :root { color-scheme: light dark; ${renderColorVariables(palettes.light)} }
  @media (prefers-color-scheme: dark) { :root { ${renderColorVariables(palettes.dark)} } }
  body { max-width: 560px; margin: 0 auto; padding: 32px 16px; background: var(--page); color: var(--textBody); font: 16px/1.5 Inter, system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 12px; color: var(--textStrong); font-size: 20px; font-weight: 700; }
  h1 { margin: 28px 0 8px; color: var(--textStrong); font-size: 28px; line-height: 34px; letter-spacing: -0.5px; }
  h2 { margin: 0; color: var(--textStrong); font-size: 17px; }
  p { margin: 8px 0 0; }
  section { margin-top: 16px; padding: 20px; border: 1px solid var(--hairline); border-radius: 20px; background: var(--card); }
  a { color: var(--primary); font-weight: 600; }
  .hint { color: var(--textHint); font-size: 14px; }
  .code { margin-top: 16px; padding: 16px 0; border-radius: 14px; background: var(--brandFill); color: var(--primary); font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center; user-select: all; }
  .button { display: block; margin-top: 16px; padding: 15px; border-radius: 16px; background: var(--primary); color: var(--onPrimary); text-align: center; text-decoration: none; }
  .button.secondary { background: var(--recessed); color: var(--textStrong); }`;

/** `bodyHtml` is inserted as it is, so its text must already be escaped. */
export function renderPage({ locale, title, bodyHtml }) {
  return `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)} · Tenlo</title>
    <link rel="icon" href="/logo.svg">
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header><img src="/logo.svg" alt="" width="40" height="40">Tenlo</header>
    <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
  </body>
</html>`;
}
