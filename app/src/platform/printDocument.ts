import escapeHtml from 'escape-html';

export interface PrintDocument {
  title: string;
  css: string;
  /** Inserted verbatim, so any user text in it must already be escaped. */
  bodyHtml: string;
}

export function renderDocumentHtml({ title, css, bodyHtml }: PrintDocument): string {
  return `<!doctype html>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${css}</style>
    ${bodyHtml}`;
}
