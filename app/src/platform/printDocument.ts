import { getActiveLanguage } from '@cake-market/contract';
import escapeHtml from 'escape-html';

export interface PrintDocument {
  title: string;
  css: string;
  /** Inserted verbatim, so any user text in it must already be escaped. */
  bodyHtml: string;
}

/** Escapes `text`. Returns an empty string if `text` is empty. */
export function renderTextElement(tag: string, text: string): string {
  return text && `<${tag}>${escapeHtml(text)}</${tag}>`;
}

export function renderDocumentHtml({ title, css, bodyHtml }: PrintDocument): string {
  return `<!doctype html>
    <html lang="${getActiveLanguage()}">
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${css}</style>
    ${bodyHtml}`;
}
