import { parseAppId } from './parseAppId';

it.each([
  '480',
  ' 480\n',
  '"480"',
  '４８０',
  '٤٨٠',
  '#480',
  'App ID: 480',
  'AppID 480',
  'App ID\t480',
  '(480)',
  'https://store.steampowered.com/app/480/Spacewar_2/?snr=1_7_7',
  'Store.SteamPowered.com/app/480',
  'http://store.steampowered.com/agecheck/app/480/',
  'https://store.steampowered.com/news/app/480/view/123456',
  'https://www.steamcommunity.com/app/480/discussions/0/',
  'https://steamcommunity.com/games/480/announcements/detail/123456',
  'https://partner.steamgames.com/apps/landing/480',
  'https://partner.steampowered.com/app/details/480/?dateStart=2027-01-01',
  'https://partner.steampowered.com/region/?dateStart=2027-01-01&appID=480',
  'https://s.team/a/480',
  'steam://store/480',
  '<https://store.steampowered.com/app/480>',
  'Spacewar 2 on Steam\nhttps://store.steampowered.com/app/480/Spacewar_2/',
])('reads 480 from %j', text => {
  expect(parseAppId(text)).toBe(480);
});

it.each([
  '',
  '0',
  '-480',
  '4.8',
  '1e3',
  '480 730',
  '4294967296',
  'Spacewar 2',
  'https://store.steampowered.com/app/480abc',
  'https://store.steampowered.com/sub/480/',
  'https://store.steampowered.com/bundle/480/',
  'https://partner.steamgames.com/admin/game/edit/480',
  'https://example.com/app/480',
  'https://notsteamcommunity.com/app/480',
  'https://example.com/store.steampowered.com/app/480',
])('rejects %j', text => {
  expect(parseAppId(text)).toBeNull();
});
