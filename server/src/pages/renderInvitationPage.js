import { CODE_LENGTH, formatCode } from '@tenlo/domain/codes';
import escapeHtml from 'escape-html';
import { renderPage } from './renderPage.js';

const TEXTS = {
  en: {
    title: 'You are invited to Tenlo',
    introduction: 'Create your account in the Tenlo app, on the phone that you use at the store.',
    openHeading: 'If you have the app',
    openHint: 'Open it here, or tap “I have an invitation” in the app and type this code.',
    openButton: 'Open Tenlo',
    installHeading: 'If you do not have it yet',
    installHint:
      'Install Tenlo, then open this link again. Your company can tell you where to get it.',
    incompleteTitle: 'This link is incomplete',
    incompleteHint:
      'Open the link in your invitation email again, or type its code in the Tenlo app.',
  },
  es: {
    title: 'Te invitaron a Tenlo',
    introduction: 'Crea tu cuenta en la app de Tenlo, en el teléfono que usas en la tienda.',
    openHeading: 'Si ya tienes la app',
    openHint: 'Ábrela aquí, o toca “Tengo una invitación” en la app y escribe este código.',
    openButton: 'Abrir Tenlo',
    installHeading: 'Si aún no la tienes',
    installHint:
      'Instala Tenlo y vuelve a abrir este enlace. Tu empresa te puede decir dónde descargarla.',
    incompleteTitle: 'Este enlace está incompleto',
    incompleteHint:
      'Vuelve a abrir el enlace de tu invitación, o escribe su código en la app de Tenlo.',
  },
};

/** The page does not look `code` up, so it tells a visitor nothing about any invitation. */
export function renderInvitationPage({ locale, code, downloadLinks }) {
  const texts = TEXTS[locale];
  if (code.length !== CODE_LENGTH) {
    return renderPage({
      locale,
      title: texts.incompleteTitle,
      bodyHtml: `<p>${texts.incompleteHint}</p>`,
    });
  }

  const bodyHtml = `
    <p>${texts.introduction}</p>
    <section>
      <h2>${texts.openHeading}</h2>
      <p>${texts.openHint}</p>
      <p class="code">${escapeHtml(formatCode(code))}</p>
      <a class="button" href="tenlo://invite/${encodeURIComponent(code)}">${texts.openButton}</a>
    </section>
    <section>
      <h2>${texts.installHeading}</h2>
      <p>${texts.installHint}</p>
      ${downloadLinks.map(renderDownloadLink).join('')}
    </section>`;
  return renderPage({ locale, title: texts.title, bodyHtml });
}

function renderDownloadLink({ label, url }) {
  return `<a class="button secondary" href="${escapeHtml(url)}">${label}</a>`;
}
