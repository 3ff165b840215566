// A browser handles gestures and makes room for its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as DeviceProviders } from 'react';
