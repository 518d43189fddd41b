import { parseApiKey } from './parseApiKey';

const API_KEY = '0123456789ABCDEF0123456789abcdef';

it.each([
  ['nothing else', API_KEY],
  ['spaces and a line break', ` \t${API_KEY}\r\n`],
  ['no-break spaces', `\u00A0${API_KEY}\u00A0`],
  ['straight quotes', `"${API_KEY}"`],
  ['curly quotes', `“${API_KEY}”`],
  ['a Markdown code block', `\`\`\`\n${API_KEY}\n\`\`\``],
  ['directional marks outside quotes', `\u202A'${API_KEY}'\u202C`],
  ['a zero-width space inside', '0123456789ABCDEF\u200B0123456789abcdef'],
  ['full-width digits', '０１２３456789ABCDEF0123456789abcdef'],
])('reads a key with %s', (_description, text) => {
  expect(parseApiKey(text)).toBe(API_KEY);
});

it.each([
  ['empty text', ''],
  ['31 characters', API_KEY.slice(1)],
  ['33 characters', `${API_KEY}0`],
  ['the letter O for a zero', `O${API_KEY.slice(1)}`],
  ['a space inside', '0123456789ABCDEF 0123456789abcdef'],
  ['two keys on two lines', `${API_KEY}\n${API_KEY}`],
])('rejects %s', (_description, text) => {
  expect(parseApiKey(text)).toBeNull();
});
