import escapeHtml from 'escape-html';
import { POLICY_VERSION, PRIVACY_POLICY } from './privacyPolicy.js';
import { renderPage } from './renderPage.js';

export function renderPrivacyPage(locale) {
  const { title, versionLabel, introduction, sections } = PRIVACY_POLICY[locale];
  const bodyHtml = `
    <p class="hint">${versionLabel} ${POLICY_VERSION}</p>
    ${renderParagraph(introduction)}
    ${Object.entries(sections).map(renderSection).join('')}`;
  return renderPage({ locale, title, bodyHtml });
}

function renderSection([heading, paragraphs]) {
  return `<section><h2>${escapeHtml(heading)}</h2>${paragraphs.map(renderParagraph).join('')}</section>`;
}

function renderParagraph(text) {
  return `<p>${escapeHtml(text)}</p>`;
}
