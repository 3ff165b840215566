export interface TabChannel<Message> {
  /** Delivers `message` to every browser tab but this one. */
  post: (message: Message) => void;
  subscribe: (listener: (message: Message) => void) => () => void;
}

/** A phone runs one instance of the app, so there is no recipient. */
export function createTabChannel<Message>(_name: string): TabChannel<Message> {
  return { post: () => undefined, subscribe: () => () => undefined };
}
