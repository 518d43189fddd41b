import { normalizeInput } from './normalizeInput';

const MAX_APP_ID = 2 ** 32 - 1;

/** Each captures the App ID from text without `http://`, `https://` or `www.`. */
const APP_ID_PATTERNS = [
  /^(?:app ?(?:id)?:? ?)?#?(\d+)$/,
  /^store\.steampowered\.com\/(?:agecheck\/|news\/)?app\/(\d+)\b/,
  /^steamcommunity\.com\/(?:app|games)\/(\d+)\b/,
  /^partner\.steam(?:games|powered)\.com\/apps?\/[a-z]+\/(\d+)\b/,
  /^partner\.steam(?:games|powered)\.com\/.*[?&]appid=(\d+)\b/,
  /^s\.team\/a\/(\d+)\b/,
  /^steam:\/\/store\/(\d+)\b/,
];

/** Reads an App ID or a Steam store, community or Steamworks link. */
export function parseAppId(text: string): number | null {
  const input = normalizeInput(text)
    .toLowerCase()
    .replace(/^(https?:\/\/)?(www\.)?/, '');
  const digits = APP_ID_PATTERNS.map(pattern => pattern.exec(input)?.[1]).find(
    Boolean,
  );
  const appId = Number(digits);
  return appId >= 1 && appId <= MAX_APP_ID ? appId : null;
}
