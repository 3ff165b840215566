import { HOUR } from '@cake-market/contract';
import { storage } from './storage';

/** The path to open once sign-in and profile set-up are complete. */
interface Destination {
  path: string;
  /** If set, no other account is taken to `path`. */
  userId?: string;
  expiresAt: number;
}

const STORAGE_KEY = 'destination';
const DESTINATION_LIFETIME = HOUR;

let destination: Destination | undefined;
let currentPath = '/';

export async function restoreDestination(): Promise<void> {
  const json = await storage.getItem(STORAGE_KEY);
  destination = json ? (JSON.parse(json) as Destination) : undefined;
}

export function saveDestination(path: string, userId?: string): void {
  destination = { path, userId, expiresAt: Date.now() + DESTINATION_LIFETIME };
  void storage.setItem(STORAGE_KEY, JSON.stringify(destination));
}

export function getDestinationPath(userId: string): string | undefined {
  if (!destination || destination.expiresAt < Date.now()) return undefined;
  if (destination.userId && destination.userId !== userId) return undefined;
  return destination.path;
}

export function clearDestination(): void {
  destination = undefined;
  void storage.removeItem(STORAGE_KEY);
}

export function setCurrentPath(path: string): void {
  currentPath = path;
}

export function saveCurrentPathAsDestination(userId: string): void {
  saveDestination(currentPath, userId);
}
