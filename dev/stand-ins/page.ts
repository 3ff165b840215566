import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

const STYLE = `
  body { margin: 0; background: #eef1f4; color: #1c2530; font: 16px/1.5 Roboto, system-ui, sans-serif }
  main { max-width: 30rem; margin: auto; padding: 1.5rem 1rem }
  article { margin: 1rem 0; padding: 1.25rem; border-radius: 12px; background: #fff }
  h1 { font-size: 1.4rem } h2 { margin: 0; font-size: 1.1rem }
  pre { margin-bottom: 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
  small { color: #4d5a68 }
  button { width: 100%; min-height: 3rem; margin-top: .75rem; border: 1px solid #1c2530; border-radius: 8px;
    background: #fff; color: inherit; font: inherit; cursor: pointer }
  button:first-of-type { background: #1c2530; color: #fff }`;

/** Stand-in pages look unlike the app on purpose: they play someone else's site. */
export function sendPage(reply: FastifyReply, title: string, bodyHtml: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE}</style>
    <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>`);
}
