import { formatCode } from '@tenlo/domain/codes';
import { EMAIL_TEXTS } from './emailTexts.js';
import { renderEmailHtml, renderEmailText } from './renderEmail.js';

export function buildInvitationEmail(invitation, { code, url }) {
  const texts = EMAIL_TEXTS[invitation.locale];
  const role = texts.roleNames[invitation.roleName];
  const content = texts.invitation({ companyName: invitation.companyName, role });
  return buildEmail(invitation, { ...content, code: formatCode(code), url });
}

export function buildSignInCodeEmail(recipient, code) {
  return buildEmail(recipient, { ...EMAIL_TEXTS[recipient.locale].signInCode, code });
}

/** `eventName` is a key of `securityNotices` in EMAIL_TEXTS. */
export function buildSecurityNoticeEmail(recipient, eventName) {
  const texts = EMAIL_TEXTS[recipient.locale];
  const { subject, body } = texts.securityNotices[eventName];
  return buildEmail(recipient, { subject, heading: subject, body, note: texts.securityNote });
}

function buildEmail({ email, locale }, content) {
  const document = { ...content, locale, footer: EMAIL_TEXTS[locale].footer };
  return {
    to: email,
    subject: content.subject,
    text: renderEmailText(document),
    html: renderEmailHtml(document),
  };
}
