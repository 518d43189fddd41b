import range from 'lodash/range';
import { API_KEY } from '../../test/TestPhone';
import { parseOptions } from './parseOptions';

const ENVIRONMENT = { STEAM_FINANCIAL_KEY: API_KEY };
const REQUIRED_ARGS = ['--app-id', '440', '--report', 'sales'];

it('defaults to 90 days, no state file and the hosts of Valve', () => {
  expect(parseOptions(REQUIRED_ARGS, ENVIRONMENT)).toEqual({
    apiKey: API_KEY,
    appIds: [440],
    report: 'sales',
    dayCount: 90,
  });
});

it('accepts pasted values and removes duplicate App IDs', () => {
  const args = [
    ...REQUIRED_ARGS,
    '--app-id=https://store.steampowered.com/app/570/Game/',
    '--app-id= 440 ',
    '--origin= http://127.0.0.1:8080/\n',
  ];

  const options = parseOptions(args, {
    STEAM_FINANCIAL_KEY: `"${API_KEY}"\r\n`,
  });

  expect(options).toMatchObject({
    apiKey: API_KEY,
    appIds: [440, 570],
    origin: 'http://127.0.0.1:8080/',
  });
});

it('resolves --state-file against the directory in which npm was called', () => {
  const options = parseOptions([...REQUIRED_ARGS, '--state-file=state.json'], {
    ...ENVIRONMENT,
    INIT_CWD: '/reports',
  });

  expect(options.stateFile).toBe('/reports/state.json');
});

it.each([
  ['--app-id', 'game'],
  ['--report', 'players'],
  ['--days', '0'],
  ['--days', '91'],
  ['--days', '1.5'],
  ['--origin', ''],
  ['--origin', 'https://example.com'],
  ['--origin', 'http://127.0.0.1.example.com'],
  ['--origin', 'http://127.0.0.1:80@example.com'],
  ['--origin', 'http://127.0.0.1:65536'],
])('names %s in the error for %j', (option, value) => {
  expect(() =>
    parseOptions([...REQUIRED_ARGS, option, value], ENVIRONMENT),
  ).toThrow(option);
});

it('refuses a 51st game', () => {
  const args = [
    ...REQUIRED_ARGS,
    ...range(1, 51).map(appId => `--app-id=${appId}`),
  ];

  expect(() => parseOptions(args, ENVIRONMENT)).toThrow('at most 50 games');
});

it('requires STEAM_FINANCIAL_KEY', () => {
  expect(() => parseOptions(REQUIRED_ARGS, {})).toThrow('STEAM_FINANCIAL_KEY');
});

it('does not quote a key that was passed as an argument', () => {
  expect(() => parseOptions([...REQUIRED_ARGS, API_KEY], ENVIRONMENT)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining(API_KEY) }),
  );
});
