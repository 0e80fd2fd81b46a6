import { html } from '../pages/html';

type Link = { label: string; url: string };

type Panel = { heading: string; lines: string[]; link?: Link };

/** A mail's content, from which both its text and its HTML are made. */
export type Letter = {
  locale: string;
  subject: string;
  paragraphs: string[];
  /** Boxes under the paragraphs, such as one for each match. */
  panels?: Panel[];
  /** Shown large, to be typed into the app. */
  code?: string;
  actions?: Link[];
  footnote?: string;
  /** Also sent as the one-click List-Unsubscribe header. */
  unsubscribe?: Link;
};

export function letterAsText(letter: Letter): string {
  const { paragraphs, panels = [], code, actions = [], footnote, unsubscribe } = letter;
  const spelledOut = ({ label, url }: Link) => `${label}: ${url}`;
  return [
    ...paragraphs,
    ...panels.map(({ heading, lines, link }) =>
      [heading, ...lines, ...(link ? [spelledOut(link)] : [])].join('\n'),
    ),
    code,
    ...actions.map(spelledOut),
    footnote,
    unsubscribe && spelledOut(unsubscribe),
  ]
    .filter(Boolean)
    .join('\n\n');
}

// Mail programs drop style sheets.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F9FAFB;color:#111827;font:16px/1.5 Inter,Arial,sans-serif;overflow-wrap:anywhere',
  card: 'max-width:480px;margin:auto;padding:24px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:16px',
  brand: 'margin:0;color:#047857;font-size:13px;font-weight:800;letter-spacing:2px',
  title: 'margin:8px 0 16px;font-size:22px;line-height:1.25',
  paragraph: 'white-space:pre-line',
  panel: 'margin:0 0 16px;padding:16px;background:#F3F4F6;border-radius:12px',
  heading: 'margin:0;font-size:18px;line-height:1.4',
  link: 'color:#047857;font-weight:700',
  code: 'font-size:32px;font-weight:800;letter-spacing:6px',
  action:
    'display:inline-block;margin:0 8px 8px 0;padding:12px 20px;border-radius:12px;background:#047857;color:#FFFFFF;font-weight:700;text-decoration:none',
  small: 'color:#4B5563;font-size:13px',
};

export function letterAsHtml({ locale, subject, ...parts }: Letter): string {
  const { paragraphs, panels = [], code, actions = [], footnote, unsubscribe } = parts;
  const paragraph = (style: string, text?: string) => text && html`<p style="${style}">${text}</p>`;
  const link = (style: string, { label, url }: Link) =>
    html`<a style="${style}" href="${url}">${label}</a>`;
  const panel = (content: Panel) =>
    html`<div style="${STYLES.panel}">
      <h2 style="${STYLES.heading}">${content.heading}</h2>
      ${content.lines.map(line => html`<div style="${STYLES.paragraph}">${line}</div>`)}
      ${content.link && link(STYLES.link, content.link)}
    </div>`;
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.card}">
          ${paragraph(STYLES.brand, 'TURNOUT')}
          <h1 style="${STYLES.title}">${subject}</h1>
          ${paragraphs.map(text => paragraph(STYLES.paragraph, text))} ${panels.map(panel)}
          ${paragraph(STYLES.code, code)} ${actions.map(action => link(STYLES.action, action))}
          ${paragraph(STYLES.small, footnote)}
          ${unsubscribe && html`<p>${link(STYLES.small, unsubscribe)}</p>`}
        </div>
      </body>
    </html>`.markup;
}
