import {
  escapeTextCell,
  formatTextCell,
  formatUsdCell,
  serializeHeader,
  serializeRows,
} from './csvText';

it.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['\t=1', "'\t=1"],
  ['\r=1', "'\r=1"],
  ['Half-Life', 'Half-Life'],
  ['', ''],
])('writes the text %j as %j', (text, expected) => {
  expect(escapeTextCell(text)).toBe(expected);
});

it.each([
  [0, '0.00'],
  [-49, '0.00'],
  [1_0050, '1.01'],
  [-1_0050, '-1.01'],
  [-19_9900, '-19.99'],
  [1_234_567_8000, '1234567.80'],
])('writes the amount %p as %s', (amount, expected) => {
  expect(formatUsdCell(amount)).toBe(expected);
});

it.each([
  ['a,b', '"a,b"\r\n'],
  ['a"b', '"a""b"\r\n'],
  ['a\nb', '"a\nb"\r\n'],
  ['a\rb', '"a\rb"\r\n'],
])('quotes the cell %j', (cell, expected) => {
  expect(serializeRows([[formatTextCell(cell)]])).toBe(expected);
});

it('ends every row with CRLF', () => {
  expect(serializeRows([['a'], ['b']])).toBe('a\r\nb\r\n');
});

it('writes null as an empty cell and keeps zero', () => {
  expect(serializeRows([[null, 0, -3]])).toBe(',0,-3\r\n');
});

it('writes no blank line for an empty list of rows', () => {
  expect(serializeRows([])).toBe('');
});

it('starts the header with a byte order mark', () => {
  expect(serializeHeader(['date_pt', 'game'])).toBe('\uFEFFdate_pt,game\r\n');
});
