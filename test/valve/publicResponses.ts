import type { FakeApp, FakeRequest, FakeResponse } from './types';

const SECONDS_PER_WEEK = 7 * 24 * 60 * 60;
const NEWS_TITLES = [
  'Patch notes: balance changes and bug fixes',
  'What we are working on next',
  'Thank you for playing',
  'Hotfix for a crash on Steam Deck',
  'The soundtrack is out now',
  'Community spotlight: your best screenshots',
  'Behind the scenes with our animators',
  'Now in five more languages',
  'Controller support has arrived',
  'Launch day is here',
];

function isReleased(app: FakeApp | undefined): app is FakeApp {
  return (
    app !== undefined && app.kind !== 'unreleased' && app.kind !== 'hidden'
  );
}

export function buildAppDetailsResponse(
  app: FakeApp | undefined,
  { params }: FakeRequest,
): FakeResponse {
  const requestedId = String(params.appids);
  if (!app || app.kind === 'hidden') {
    return { status: 200, body: { [requestedId]: { success: false } } };
  }
  const isComingSoon = app.kind === 'unreleased';
  const price = {
    currency: 'USD',
    initial: app.priceCents,
    final: app.priceCents,
    discount_percent: 0,
  };
  const data = {
    type: app.kind === 'dlc' ? 'dlc' : 'game',
    name: app.name,
    steam_appid: app.appId,
    is_free: app.kind === 'free',
    price_overview: isComingSoon || app.kind === 'free' ? undefined : price,
    release_date: {
      coming_soon: isComingSoon,
      date: isComingSoon ? 'To be announced' : 'Mar 14, 2025',
    },
  };
  return { status: 200, body: { [requestedId]: { success: true, data } } };
}

export function buildReviewsResponse(
  app: FakeApp | undefined,
  { params }: FakeRequest,
): FakeResponse {
  if (!app || app.kind === 'hidden') {
    return { status: 200, body: { response: {} } };
  }
  // Valve ignores a wrong parameter without an error and returns smaller totals.
  const countsAllReviews =
    params['languages[0]'] === 'all' &&
    params.purchase_type === (app.kind === 'free' ? '1' : '0');
  const scale = isReleased(app) ? (countsAllReviews ? 10 : 1) : 0;
  const summary = {
    review_score_desc: scale > 0 ? 'Very Positive' : 'No user reviews',
    total_positive: scale * (90 + (app.appId % 53)),
    total_negative: scale * 12,
  };
  return { status: 200, body: { response: { query_summary: summary } } };
}

export function buildPlayersResponse(app: FakeApp | undefined): FakeResponse {
  return isReleased(app)
    ? {
        status: 200,
        body: { response: { player_count: 40 + (app.appId % 997), result: 1 } },
      }
    : { status: 404, body: { response: { result: 42 } } };
}

export function buildNewsResponse(
  app: FakeApp | undefined,
  { sentAt }: FakeRequest,
): FakeResponse {
  if (!isReleased(app)) {
    return { status: 403, body: {} };
  }
  const newsitems = NEWS_TITLES.map((title, index) => ({
    gid: `183460272118911${index}`,
    title,
    url: `https://store.steampowered.com/news/app/${app.appId}/view/${index}`,
    date: Math.floor(sentAt / 1000) - (1 + 3 * index) * SECONDS_PER_WEEK,
  }));
  return { status: 200, body: { appnews: { appid: app.appId, newsitems } } };
}
