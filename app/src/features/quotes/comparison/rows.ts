import { formatWeight, type ComparedRequest, type Place, type Quote } from '@cake-market/contract';
import { getIngredientLabel } from '../foodSafety/labels';
import {
  createDeadlineCell,
  createDistanceCell,
  createKitchenCell,
  createRatingCell,
  createRestrictionsCell,
  createStatusCell,
  createTimeCell,
  createTotalCell,
  createVegMarkCell,
  type Cell,
} from './cells';
import { t } from './words';

interface ComparisonRow {
  label: string;
  /** Returns null if `request` has no value in this row. */
  createCell: (request: ComparedRequest) => Cell | null;
}

/** Returns the request's quote if it is open, or accepted with no later request. */
export function getCurrentQuote({ conversation, quote }: ComparedRequest): Quote | null {
  const isAccepted = quote?.status === 'accepted' && conversation.requestStatus === 'quoted';
  const isOpen = quote?.status === 'open' && !conversation.isClosed;
  return isOpen || isAccepted ? quote : null;
}

function createQuoteRow(
  label: string,
  createCell: (quote: Quote, request: ComparedRequest) => Cell | null,
): ComparisonRow {
  return {
    label,
    createCell(request) {
      const quote = getCurrentQuote(request);
      return quote && createCell(quote, request);
    },
  };
}

function createTotalRow(quotes: Quote[]): ComparisonRow {
  const totals = quotes.map(({ totalMinor }) => totalMinor);
  const isLowest = ({ totalMinor }: Quote): boolean =>
    totalMinor === Math.min(...totals) && totalMinor < Math.max(...totals);
  return {
    label: t('total'),
    createCell(request) {
      const quote = getCurrentQuote(request);
      return quote ? createTotalCell(quote, request, isLowest(quote)) : createStatusCell(request);
    },
  };
}

/** Covers every quote's answers, since bakers may have received different versions of the design. */
function createRestrictionRows(quotes: Quote[]): ComparisonRow[] {
  const declarations = quotes.flatMap(({ foodSafety }) => foodSafety ?? []);
  if (!declarations.some(({ confirmedRestrictions }) => confirmedRestrictions.length)) return [];
  const answers = declarations.flatMap(({ kitchenAnswers }) => kitchenAnswers);
  const ingredients = [...new Set(answers.map(({ ingredient }) => ingredient))];
  return [
    createQuoteRow(t('restrictions'), createRestrictionsCell),
    ...ingredients.map((ingredient) =>
      createQuoteRow(t('kitchen', { ingredient: getIngredientLabel(ingredient) }), (quote) =>
        createKitchenCell(quote, ingredient),
      ),
    ),
  ];
}

/** Omits rows in which no request has a value. */
export function buildComparisonRows(
  requests: ComparedRequest[],
  deliverTo: Place | null,
): ComparisonRow[] {
  const quotes = requests.flatMap((request) => getCurrentQuote(request) ?? []);
  const rows: ComparisonRow[] = [
    createTotalRow(quotes),
    createQuoteRow(t('time'), createTimeCell),
    createQuoteRow(t('vegMark'), createVegMarkCell),
    ...createRestrictionRows(quotes),
    createQuoteRow(t('weight'), ({ weightKg }) =>
      weightKg === null ? null : { text: formatWeight(weightKg) },
    ),
    { label: t('rating'), createCell: createRatingCell },
    { label: t('distance'), createCell: (request) => createDistanceCell(request, deliverTo) },
    createQuoteRow(t('deadline'), createDeadlineCell),
  ];
  return rows.filter((row) => requests.some((request) => row.createCell(request)));
}
