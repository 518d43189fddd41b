import { normalizeInput } from './normalizeInput';

const MAX_APP_ID = 2 ** 32 - 1;

/** Such as `480`, `App ID: 480` or `(480)`. */
const APP_ID_PATTERN = /^(?:app ?(?:id)?:? ?)?[#(]?(\d+)\)?$/;

/** Each captures the App ID from a link without `http://`, `https://` or `www.`. */
const LINK_PATTERNS = [
  /^store\.steampowered\.com\/(?:agecheck\/|news\/)?app\/(\d+)\b/,
  /^steamcommunity\.com\/(?:app|games)\/(\d+)\b/,
  /^partner\.steam(?:games|powered)\.com\/apps?\/[a-z]+\/(\d+)\b/,
  /^partner\.steam(?:games|powered)\.com\/.*[?&]appid=(\d+)\b/,
  /^s\.team\/a\/(\d+)\b/,
  /^steam:\/\/store\/(\d+)\b/,
];

/** A shared link can follow a title or be enclosed in brackets. */
function findLinkedAppId(input: string): string | undefined {
  return input
    .split(/[ <(]/)
    .map(word => word.replace(/^(https?:\/\/)?(www\.)?/, ''))
    .flatMap(link => LINK_PATTERNS.map(pattern => pattern.exec(link)?.[1]))
    .find(Boolean);
}

/** Reads an App ID or a Steam store, community or Steamworks link. */
export function parseAppId(text: string): number | null {
  const input = normalizeInput(text).toLowerCase();
  const appId = Number(
    APP_ID_PATTERN.exec(input)?.[1] ?? findLinkedAppId(input),
  );
  return appId >= 1 && appId <= MAX_APP_ID ? appId : null;
}
