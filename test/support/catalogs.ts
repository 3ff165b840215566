import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import { notices, problems } from '@cake-market/contract';
import * as hindi from '../../contract/src/locales/hi/catalog';

type Words = Record<string, string>;

export const hindiCatalog: Record<string, Words> = hindi;

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SOURCE_DIRECTORIES = ['app/src', 'contract/src', 'server/src', 'sketch/src'];

/** Mail to the operator, and names that the operator's command stores. */
const ENGLISH_ONLY_NAMESPACES = [
  'overdueOrderMail',
  'placeholderNames',
  'refundAlert',
  'supportMail',
];

/** Namespaces whose text is the second column of a table, instead of an object literal. */
const tables = { problems, notices };

function listSourcePaths() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((path) => /\.tsx?$/.test(path))
      .map((path) => join(ROOT_DIRECTORY, directory, path)),
  );
}

function evaluateWords(namespace: string, argument): Words {
  if (namespace in tables) {
    return Object.fromEntries(Object.entries(tables[namespace]).map(([key, row]) => [key, row[1]]));
  }
  const { confident, value } = argument.resolve().evaluate();
  if (!confident) throw new Error(`The words of namespace "${namespace}" are not a literal.`);
  return value;
}

function extractNamespaces(filename: string) {
  const source = readFileSync(filename, 'utf8');
  if (!source.includes('defineWords')) return [];
  const parserOpts = { plugins: ['typescript', 'jsx'] };
  const ast = babel.parseSync(source, { filename, configFile: false, babelrc: false, parserOpts });
  const namespaces: [string, Words][] = [];
  babel.traverse(ast, {
    CallExpression(call) {
      if (!call.get('callee').isIdentifier({ name: 'defineWords' })) return;
      const namespace = call.node.arguments[0].value;
      namespaces.push([namespace, evaluateWords(namespace, call.get('arguments.1'))]);
    },
  });
  return namespaces;
}

/** Returns the namespaces to translate. Parses the source, because Node cannot import the app. */
export function listEnglishNamespaces() {
  return listSourcePaths()
    .flatMap(extractNamespaces)
    .filter(([namespace]) => !ENGLISH_ONLY_NAMESPACES.includes(namespace));
}
