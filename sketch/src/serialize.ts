import type { Sketch } from './createSketch';
import type { MessageLayout } from './plaque';
import { CANVAS_SIZE, roundLength, type SvgAttributes, type SvgNode } from './svg';

/** Distance from a line's vertical center to its baseline, in em. */
const BASELINE_OFFSET = 0.34;

/** Also removes the code points that XML 1.0 forbids. */
function escapeXml(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, '')
    .replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Presentation attributes are kebab-case in XML. Others, such as `gradientUnits`, stay camelCase. */
function toXmlName(name: string): string {
  const isPresentation = /^(fill|stroke|stop|font|text)/.test(name);
  return isPresentation ? name.replace(/[A-Z]/g, '-$&').toLowerCase() : name;
}

function serializeElement(tag: string, attributes: SvgAttributes, content: string): string {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => ` ${toXmlName(name)}="${escapeXml(String(value))}"`,
  );
  return `<${tag}${pairs.join('')}>${content}</${tag}>`;
}

function serializeNode({ tag, attributes, children }: SvgNode): string {
  return serializeElement(tag, attributes, children.map(serializeNode).join(''));
}

function serializeMessage({ lines, top, fontSize, lineHeight, color }: MessageLayout): string[] {
  return lines.map((line, index) => {
    const attributes = {
      x: CANVAS_SIZE / 2,
      y: roundLength(top + (index + 0.5) * lineHeight + BASELINE_OFFSET * fontSize),
      fill: color,
      fontFamily: 'Fraunces, Georgia, Noto Serif, serif',
      fontSize: roundLength(fontSize),
      fontWeight: 600,
      textAnchor: 'middle',
    };
    return serializeElement('text', attributes, escapeXml(line));
  });
}

export function serializeSketch({ nodes, message }: Sketch): string {
  const elements = [...nodes.map(serializeNode), ...(message ? serializeMessage(message) : [])];
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`,
  };
  return serializeElement('svg', attributes, elements.join(''));
}
