import { palettes } from '@tenlo/domain/palettes';
import escapeHtml from 'escape-html';

const { light: colors } = palettes;

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  page: `margin:0;padding:32px 16px;background:${colors.page};font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif`,
  brand: `padding:0 4px 16px;font-size:24px;font-weight:700;letter-spacing:-0.5px;color:${colors.primary}`,
  card: `padding:32px 28px;background:${colors.card};border:1px solid ${colors.hairline};border-radius:20px`,
  heading: `margin:0 0 12px;font-size:22px;line-height:28px;color:${colors.textStrong}`,
  body: `margin:0 0 24px;font-size:15px;line-height:22px;color:${colors.textBody}`,
  code: `margin:0 0 24px;padding:18px 0;border-radius:14px;background:${colors.tones.brand.fill};color:${colors.primary};font-size:28px;font-weight:700;letter-spacing:5px;text-align:center`,
  button: `display:block;margin:0 0 24px;padding:16px;border-radius:16px;background:${colors.primary};color:${colors.onPrimary};font-size:16px;font-weight:600;text-align:center;text-decoration:none`,
  note: `margin:0;font-size:13px;line-height:18px;color:${colors.textHint}`,
  footer: `padding:16px 4px 0;font-size:12px;line-height:16px;color:${colors.textHint}`,
};

export function renderEmailText({ heading, body, code, url, buttonLabel, note, footer }) {
  const link = url && `${buttonLabel}: ${url}`;
  return [heading, body, code, link, note, footer].filter(Boolean).join('\n\n');
}

export function renderEmailHtml({ locale, heading, body, code, url, buttonLabel, note, footer }) {
  const codeHtml = code ? `<p style="${STYLES.code}">${escapeHtml(code)}</p>` : '';
  const buttonHtml = url
    ? `<a href="${escapeHtml(url)}" style="${STYLES.button}">${escapeHtml(buttonLabel)}</a>`
    : '';
  return `<!doctype html>
<html lang="${locale}">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"></head>
  <body style="${STYLES.page}">
    <table role="presentation" align="center" width="100%" style="max-width:480px">
      <tr><td style="${STYLES.brand}">Tenlo</td></tr>
      <tr>
        <td style="${STYLES.card}">
          <h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
          <p style="${STYLES.body}">${escapeHtml(body)}</p>
          ${codeHtml}${buttonHtml}
          <p style="${STYLES.note}">${escapeHtml(note)}</p>
        </td>
      </tr>
      <tr><td style="${STYLES.footer}">${escapeHtml(footer)}</td></tr>
    </table>
  </body>
</html>`;
}
