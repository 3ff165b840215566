// The UI steps of one order. Each step starts on a tab unless its comment names another screen.
import type { Role } from '@cake-market/contract';
import type { Page } from '@playwright/test';
import { newEmail, PASSWORD } from '../../support/people';
import { button, expect, shown } from './fixtures';
import { answerFoodSafety } from './foodSafety';
import {
  getButton,
  getExpectedLanguage,
  getField,
  getTab,
  matchLabel,
  matchLabelPrefix,
  matchLabelSuffix,
} from './labels';

const roleLabels = { customer: 'Customer', baker: 'Baker', delivery: 'Delivery' };

const boardColumns = { confirmed: 'Confirmed', baking: 'Baking', ready: 'Ready' };

const advanceLabels = {
  baking: 'Start baking',
  ready: 'Mark ready',
  picked_up: 'Picked up',
  delivered: 'Delivered',
};

const trackingHeadlines = {
  confirmed: 'Your order is confirmed',
  baking: 'Your cake is in the oven',
  ready: 'Your cake is ready',
  picked_up: 'Your cake is on its way',
  delivered: 'Your cake has arrived',
};

const windowLabels = { en: '4–6 pm', hi: 'शाम 4–6 बजे' };
const totalLabels = { en: 'Total', hi: 'कुल' };

const getEmptyWindowPicker = (page: Page) =>
  button(page, matchLabelSuffix(page, 'Choose a date and time'));
const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const getCard = (page: Page, text: string) => page.getByRole('button', { name: text });

export const getQuoteCard = (page: Page, total: string) =>
  page.getByRole('article').filter({ hasText: totalLabels[getExpectedLanguage(page)] + total });

export const getTrackingHeadline = (page: Page, status: keyof typeof trackingHeadlines) =>
  shown(page, matchLabel(page, trackingHeadlines[status]));

export const goBack = (page: Page) => getButton(page, 'Back').click();

export async function selectPlace(page: Page, label: string, locality: string) {
  await getField(page, label).fill(locality);
  await button(page, new RegExp(`^${locality}`))
    .first()
    .click();
}

/** In a form with an empty window picker. Selects 4–6 pm on the 15th of the next month. */
export async function selectWindow(page: Page) {
  await getEmptyWindowPicker(page).click();
  await getButton(page, 'Next month').click();
  await getRadio(page, /^15 /).click();
  await getRadio(page, windowLabels[getExpectedLanguage(page)]).click();
}

/** On "Set up your profile". */
export async function setUpProfile(page: Page, name: string) {
  await getField(page, 'Your name').fill(name);
  await getField(page, 'Phone').fill('98765 43210');
  await getButton(page, 'Continue').click();
  await expect(getField(page, 'Your name')).toBeHidden();
}

/** Starts on the sign-up form. Returns the new account's e-mail address. */
export async function createAccount(page: Page, role: Role, name: string) {
  const email = newEmail();
  await getRadio(page, matchLabelPrefix(page, roleLabels[role])).click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
  await setUpProfile(page, name);
  return email;
}

/** Starts on Welcome. Returns the new account's e-mail address. */
export async function signUp(page: Page, role: Role, name: string) {
  await getButton(page, 'Get started').click();
  return createAccount(page, role, name);
}

/** Starts where `signUp` leaves a baker. */
export async function setUpBakery(page: Page, businessName: string, locality: string) {
  await getField(page, 'Business name').fill(businessName);
  await selectPlace(page, 'Locality', locality);
  await getField(page, 'Street address').fill('12 Sample Lane');
  await getField(page, 'Delivery radius in km').fill('10');
  await getField(page, 'Bio').fill('Celebration cakes, baked to order.');
  await getButton(page, 'Open my bakery').click();
  await expect(getTab(page, 'Inbox')).toBeVisible();
}

/** Prices the 8-inch size, which the starter in `startDesign` has. */
export async function setBasePrice(page: Page, price: string) {
  await getTab(page, 'Profile').click();
  await getButton(page, 'Set your base prices').click();
  await getField(page, '{{size}} inch, in ₹', { size: '8' }).fill(price);
  await getButton(page, 'Save').click();
}

export async function createLinkCode(page: Page) {
  await getTab(page, 'Account').click();
  await getButton(page, 'My riders').click();
  await getButton(page, 'Get a code').click();
  const code = await shown(page, /^[A-Z\d]{6}$/).innerText();
  await goBack(page);
  return code;
}

export async function joinBaker(page: Page, code: string) {
  await getField(page, 'Baker’s code').fill(code);
  await getButton(page, 'Join').click();
  await expect(shown(page, matchLabel(page, 'No jobs right now'))).toBeVisible();
}

/** Starts on the Design tab, and ends in the builder with a complete design. */
export const startDesign = (page: Page) => getButton(page, 'Birthday').click();

/** In the builder. */
export async function generatePreviews(page: Page) {
  await getTab(page, 'Preview').click();
  await getButton(page, 'Generate preview').click();
  await expect(
    getRadio(page, matchLabelPrefix(page, 'Preview {{number}}', { number: '' })),
  ).toHaveCount(4);
}

/** Starts in the builder. Pass `locality` on a device that has no delivery location yet. */
export async function findBakers(page: Page, locality?: string) {
  await getButton(page, 'Find a baker').click();
  if (locality) await selectPlace(page, 'Delivery address', locality);
}

/** Starts on the Bakers tab, and ends in the chat. A window from an earlier request is kept. */
export async function requestQuote(page: Page, businessName: string) {
  const cardActions = page.getByRole('group', { name: businessName });
  await button(cardActions, matchLabel(page, 'Get a quote')).click();
  await expect(getButton(page, 'Ask for a quote')).toBeVisible();
  if (await getEmptyWindowPicker(page).isVisible()) await selectWindow(page);
  await getButton(page, 'Ask for a quote').click();
  await expect(getField(page, 'Sent')).toBeVisible();
}

export const openInbox = (page: Page) => getTab(page, 'Inbox').click();

/** Starts on the Inbox or Chats tab. */
export const openChat = (page: Page, otherName: string) => getCard(page, otherName).click();

/** In a chat. */
export async function sendMessage(page: Page, body: string) {
  await getField(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
}

/** In a chat whose request has a window. An omitted amount keeps the form's default. */
export async function sendQuote(
  page: Page,
  {
    price,
    fee,
    handledIngredients,
  }: { price?: string; fee?: string; handledIngredients?: string[] } = {},
) {
  await getButton(page, 'Send quote').click();
  await expect(getField(page, 'Cake price in ₹')).toBeVisible();
  if (price) await getField(page, 'Cake price in ₹').fill(price);
  if (fee) await getField(page, 'Delivery fee in ₹').fill(fee);
  await answerFoodSafety(page, handledIngredients);
  await getButton(page, 'Send quote').click();
  await expect(getField(page, 'Cake price in ₹')).toBeHidden();
}

/** Starts in a chat, and ends on Checkout. */
export const acceptQuote = (page: Page, total: string) =>
  button(getQuoteCard(page, total), matchLabel(page, 'Accept')).click();

/** On Checkout. */
export async function addDeliveryAddress(page: Page, locality: string) {
  await getButton(page, 'Add delivery address').click();
  await selectPlace(page, 'Locality', locality);
  await getField(page, 'Flat and building').fill('Flat 9, Sample Court');
  await getField(page, 'Street').fill('Sample Street');
  await getButton(page, 'Save address').click();
}

/** Starts on Checkout, and ends on the provider's page. */
export async function openPayPage(page: Page, total: string) {
  await getButton(page, 'Pay {{amount}}', { amount: total }).click();
  await expect(button(page, 'Succeed')).toBeVisible();
}

/** Starts on Checkout, and ends on order tracking. */
export async function payOrder(page: Page, total: string) {
  await openPayPage(page, total);
  await button(page, 'Succeed').click();
  await expect(getTrackingHeadline(page, 'confirmed')).toBeVisible();
}

/** `cardText` is the order's number or its customer's name. */
export async function openBoardOrder(
  page: Page,
  status: keyof typeof boardColumns,
  cardText: string,
) {
  await getTab(page, 'Orders').click();
  await getRadio(page, matchLabelPrefix(page, boardColumns[status])).click();
  await getCard(page, cardText).click();
}

/** On the baker's order screen. */
export async function assignRider(page: Page, riderName: string) {
  await getRadio(page, riderName).click();
  await expect(getRadio(page, riderName)).toBeChecked();
}

/** On a screen that shows one order or one job. */
export const advanceOrder = (page: Page, status: keyof typeof advanceLabels) =>
  getButton(page, advanceLabels[status]).click();

/** On order tracking. Gives five stars. */
export async function submitReview(page: Page, text: string) {
  await getRadio(page, matchLabel(page, '{{count}} stars', { count: '5' })).click();
  await getField(page, 'Your review').fill(text);
  await getButton(page, 'Submit review').click();
}

export async function openOwnReviews(page: Page) {
  await getTab(page, 'Profile').click();
  await button(page, matchLabelPrefix(page, 'Reviews')).click();
}
