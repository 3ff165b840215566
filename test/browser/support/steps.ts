// The UI steps of one order. Each step starts on a tab unless its comment names another screen.
import type { Role } from '@cake-market/contract';
import type { Page } from '@playwright/test';
import { newEmail, PASSWORD } from '../../support/people';
import { button, expect, field, shown, tab } from './fixtures';
import { answerFoodSafety } from './foodSafety';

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

const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });
const getCard = (page: Page, text: string) => page.getByRole('button', { name: text });

export const getQuoteCard = (page: Page, total: string) =>
  page.getByRole('article').filter({ hasText: `Total${total}` });

export const getTrackingHeadline = (page: Page, status: keyof typeof trackingHeadlines) =>
  shown(page, new RegExp(`^${trackingHeadlines[status]}$`));

export const goBack = (page: Page) => button(page, 'Back').click();

export async function selectPlace(page: Page, label: string, locality: string) {
  await field(page, label).fill(locality);
  await button(page, new RegExp(`^${locality}`))
    .first()
    .click();
}

/** In a form with an empty window picker. Selects 4–6 pm on the 15th of the next month. */
export async function selectWindow(page: Page) {
  await button(page, /Choose a date and time/).click();
  await button(page, 'Next month').click();
  await getRadio(page, /^15 /).click();
  await getRadio(page, '4–6 pm').click();
}

/** On "Set up your profile". */
export async function setUpProfile(page: Page, name: string) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Phone').fill('98765 43210');
  await button(page, 'Continue').click();
  await expect(field(page, 'Your name')).toBeHidden();
}

/** Starts on the sign-up form. Returns the new account's e-mail address. */
export async function createAccount(page: Page, role: Role, name: string) {
  const email = newEmail();
  await getRadio(page, new RegExp(`^${roleLabels[role]}`)).click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await setUpProfile(page, name);
  return email;
}

/** Starts on Welcome. Returns the new account's e-mail address. */
export async function signUp(page: Page, role: Role, name: string) {
  await button(page, 'Get started').click();
  return createAccount(page, role, name);
}

/** Starts where `signUp` leaves a baker. */
export async function setUpBakery(page: Page, businessName: string, locality: string) {
  await field(page, 'Business name').fill(businessName);
  await selectPlace(page, 'Locality', locality);
  await field(page, 'Street address').fill('12 Sample Lane');
  await field(page, 'Delivery radius in km').fill('10');
  await field(page, 'Bio').fill('Celebration cakes, baked to order.');
  await button(page, 'Open my bakery').click();
  await expect(tab(page, 'Inbox')).toBeVisible();
}

/** Prices the 8-inch size, which the starter in `startDesign` has. */
export async function setBasePrice(page: Page, price: string) {
  await tab(page, 'Profile').click();
  await button(page, 'Set your base prices').click();
  await field(page, '8 inch, in ₹').fill(price);
  await button(page, 'Save').click();
}

export async function createLinkCode(page: Page) {
  await tab(page, 'Account').click();
  await button(page, 'My riders').click();
  await button(page, 'Get a code').click();
  const code = await shown(page, /^[A-Z\d]{6}$/).innerText();
  await goBack(page);
  return code;
}

export async function joinBaker(page: Page, code: string) {
  await field(page, 'Baker’s code').fill(code);
  await button(page, 'Join').click();
  await expect(shown(page, 'No jobs right now')).toBeVisible();
}

/** Starts on the Design tab, and ends in the builder with a complete design. */
export const startDesign = (page: Page) => button(page, 'Birthday').click();

/** In the builder. */
export async function generatePreviews(page: Page) {
  await tab(page, 'Preview').click();
  await button(page, 'Generate preview').click();
  await expect(getRadio(page, /^Preview \d$/)).toHaveCount(4);
}

/** Starts in the builder. Pass `locality` on a device that has no delivery location yet. */
export async function findBakers(page: Page, locality?: string) {
  await button(page, 'Find a baker').click();
  if (locality) await selectPlace(page, 'Delivery address', locality);
}

/** Starts on the Bakers tab, and ends in the chat. A window from an earlier request is kept. */
export async function requestQuote(page: Page, businessName: string) {
  await getCard(page, businessName).click();
  await button(page, 'Chat about a design').click();
  await expect(button(page, 'Ask for a quote')).toBeVisible();
  if (await button(page, /Choose a date and time/).isVisible()) await selectWindow(page);
  await button(page, 'Ask for a quote').click();
  await expect(field(page, 'Sent')).toBeVisible();
}

export const openInbox = (page: Page) => tab(page, 'Inbox').click();

/** Starts on the Inbox or Chats tab. */
export const openChat = (page: Page, otherName: string) => getCard(page, otherName).click();

/** In a chat. */
export async function sendMessage(page: Page, body: string) {
  await field(page, 'Message').fill(body);
  await button(page, 'Send').click();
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
  await button(page, 'Send quote').click();
  await expect(field(page, 'Cake price in ₹')).toBeVisible();
  if (price) await field(page, 'Cake price in ₹').fill(price);
  if (fee) await field(page, 'Delivery fee in ₹').fill(fee);
  await answerFoodSafety(page, handledIngredients);
  await button(page, 'Send quote').click();
  await expect(field(page, 'Cake price in ₹')).toBeHidden();
}

/** Starts in a chat, and ends on Checkout. */
export const acceptQuote = (page: Page, total: string) =>
  button(getQuoteCard(page, total), 'Accept').click();

/** On Checkout. */
export async function addDeliveryAddress(page: Page, locality: string) {
  await button(page, 'Add delivery address').click();
  await selectPlace(page, 'Locality', locality);
  await field(page, 'Flat and building').fill('Flat 9, Sample Court');
  await field(page, 'Street').fill('Sample Street');
  await button(page, 'Save address').click();
}

/** Starts on Checkout, and ends on the provider's page. */
export async function openPayPage(page: Page, total: string) {
  await button(page, `Pay ${total}`).click();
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
  await tab(page, 'Orders').click();
  await getRadio(page, boardColumns[status]).click();
  await getCard(page, cardText).click();
}

/** On the baker's order screen. */
export async function assignRider(page: Page, riderName: string) {
  await getRadio(page, riderName).click();
  await expect(getRadio(page, riderName)).toBeChecked();
}

/** On a screen that shows one order or one job. */
export const advanceOrder = (page: Page, status: keyof typeof advanceLabels) =>
  button(page, advanceLabels[status]).click();

/** On order tracking. Gives five stars. */
export async function submitReview(page: Page, text: string) {
  await getRadio(page, '5 stars').click();
  await field(page, 'Your review').fill(text);
  await button(page, 'Submit review').click();
}

export async function openOwnReviews(page: Page) {
  await tab(page, 'Profile').click();
  await button(page, /^Reviews/).click();
}
