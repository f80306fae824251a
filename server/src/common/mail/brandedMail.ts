import escapeHtml from 'escape-html';

import type { Mail } from './mailer';

export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Something to copy, such as a sign-in code. */
  highlight?: string;
  link?: { label: string; url: string };
}

const NAVY = '#1F2540';

function asHtml({ heading, paragraphs, highlight, link }: MailContent): string {
  const blocks = [
    `<h1 style="margin:0 0 16px;font-size:20px">${escapeHtml(heading)}</h1>`,
    highlight &&
      `<p style="margin:0 0 16px;font-size:34px;font-weight:700;letter-spacing:6px">${escapeHtml(highlight)}</p>`,
    ...paragraphs.map((text) => `<p style="margin:0 0 16px">${escapeHtml(text)}</p>`),
    link &&
      `<a href="${escapeHtml(link.url)}" style="display:inline-block;padding:12px 24px;border-radius:24px;background:${NAVY};color:#FFFFFF;font-weight:700;text-decoration:none">${escapeHtml(link.label)}</a>`,
  ];
  return `<!doctype html>
<html lang="en-GB">
<head><meta name="viewport" content="width=device-width"><title>${escapeHtml(heading)}</title></head>
<body style="margin:0;padding:16px;background:#EEF2F9;font:16px/1.5 Roboto,Arial,sans-serif;color:${NAVY}">
<div style="max-width:480px;margin:auto;border-radius:12px;overflow:hidden;background:#FFFFFF">
<div style="padding:16px 24px;background:${NAVY};color:#4FD4FF;font-size:18px;font-weight:700">Pennyfrost</div>
<div style="padding:24px">${blocks.filter(Boolean).join('\n')}</div>
</div></body></html>`;
}

function asText({ heading, paragraphs, highlight, link }: MailContent): string {
  const blocks = [heading, highlight, ...paragraphs, link && `${link.label}: ${link.url}`];
  return [...blocks.filter(Boolean), 'Pennyfrost'].join('\n\n');
}

export const brandedMail = (to: string, content: MailContent): Mail => ({
  to,
  subject: content.subject,
  text: asText(content),
  html: asHtml(content),
});
