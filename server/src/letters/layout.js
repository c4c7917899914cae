// Mail programs drop style sheets, so every style is inline. Each function escapes the text it is given.
import escape from 'escape-html';

const NAVY = '#1E3A5F';
const GOLD = '#D4A017';

const BUTTON = `display:inline-block;padding:13px 22px;border:0;border-radius:10px;background:${NAVY};color:#FFFFFF;font:inherit;font-weight:700;text-decoration:none;cursor:pointer`;

export const paragraph = (text) => `<p style="margin:0 0 16px">${escape(text).replaceAll('\n', '<br>')}</p>`;

export const bigCode = (code) =>
  `<p style="margin:0 0 16px;font-size:32px;font-weight:800;letter-spacing:6px;color:${NAVY}">${escape(code)}</p>`;

export const linkButton = (label, url) =>
  `<p style="margin:0 0 16px"><a href="${escape(url)}" style="${BUTTON}">${escape(label)}</a></p>`;

export const postButton = (label) =>
  `<form method="post" style="margin:0 0 16px"><button style="${BUTTON}">${escape(label)}</button></form>`;

export const smallPrint = (text, label, url) =>
  `<p style="margin:24px 0 16px;font-size:13px;color:#666666">${escape(text)} <a href="${escape(url)}" style="color:${NAVY}">${escape(label)}</a></p>`;

/** A whole page in Hatstand's colours. `parts` come from the functions above. */
export const sheet = ({ sender, title, parts }) => `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
</head>
<body style="margin:0;padding:16px;background:#F0F2F5">
<div role="main" style="max-width:520px;margin:0 auto;border-radius:14px;overflow:hidden;background:#FFFFFF;color:#333333;font:16px/1.5 system-ui,Arial,sans-serif;overflow-wrap:anywhere">
<div style="padding:16px 24px;border-bottom:3px solid ${GOLD};background:${NAVY};color:#FFFFFF;font-weight:700">${escape(sender)}</div>
<div style="padding:24px 24px 8px">
<h1 style="margin:0 0 12px;font-size:22px;line-height:1.3;color:${NAVY}">${escape(title)}</h1>
${parts.filter(Boolean).join('\n')}
</div>
</div>
</body>
</html>`;
