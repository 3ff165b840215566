// Fails any test that calls console.error.
import { format } from 'node:util';

const messages: string[] = [];

jest.spyOn(console, 'error').mockImplementation((...args) => messages.push(format(...args)));

afterEach(() => expect(messages.splice(0)).toEqual([]));
