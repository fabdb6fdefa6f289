import escapeHtml from 'escape-html';
import { palette } from '../../domain/palette.js';

const FONT = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

const codeBlock = (code) =>
  `<p style="margin:24px 0;padding:16px;border-radius:12px;background:${palette.accentTint};color:${palette.accentPressed};
     font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${escapeHtml(code)}</p>`;

const button = ({ label, url }) =>
  `<p style="margin:24px 0"><a href="${escapeHtml(url)}" style="display:inline-block;padding:12px 20px;border-radius:12px;
     background:${palette.accent};color:${palette.onAccent};font-weight:600;text-decoration:none">${escapeHtml(label)}</a></p>`;

/** Lays out a mail as text and HTML, with either a `code` to copy or an `action: {label, url}`. */
export function letter({ to, subject, title, body, code, action, footnote }) {
  const text = [title, body, code, action && `${action.label}: ${action.url}`, footnote].filter(Boolean).join('\n\n');
  const html = `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 12px;overflow-wrap:break-word;background:${palette.page};color:${palette.text};font:16px/24px ${FONT}">
  <div style="max-width:440px;margin:0 auto;padding:24px;border:1px solid ${palette.hairline};border-radius:16px;background:${palette.card}">
    <p style="margin:0 0 24px;color:${palette.accent};font-size:18px;font-weight:700">Shelfward</p>
    <h1 style="margin:0 0 8px;font-size:24px;line-height:32px">${escapeHtml(title)}</h1>
    <p style="margin:0">${escapeHtml(body)}</p>
    ${code ? codeBlock(code) : ''}${action ? button(action) : ''}
    <p style="margin:0;color:${palette.secondary};font-size:14px;line-height:20px">${escapeHtml(footnote)}</p>
  </div>
</body></html>`;
  return { to, subject, text, html };
}
