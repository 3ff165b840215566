/** `requestable` means that the system prompt can still be shown. */
export type PushPermission = 'granted' | 'requestable' | 'blocked' | 'unsupported';

/** The device's push service. */
export interface PushClient {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  /** Also reports the tap that launched the app. Resolves to an unsubscribe function. */
  subscribeToTaps(listener: (data: unknown) => void): Promise<() => void>;
}
