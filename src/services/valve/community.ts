import { z } from 'zod';
import { SECOND_MS } from '../../config/durations';
import { MAX_NEWS_ITEM_COUNT } from '../../config/limits';
import type { NewsItem, ReviewSummary } from '../../domain/types';
import { countSchema, createListSchema } from './fieldSchemas';
import type { ValveHost } from './ValveHost';

const REVIEWS_ENDPOINT = {
  path: '/IUserReviewsService/GetAppReviews/v1/',
  schema: z.object({
    response: z.object({
      query_summary: z
        .object({
          review_score_desc: z.string().default(''),
          total_positive: countSchema,
          total_negative: countSchema,
        })
        .optional(),
    }),
  }),
};

const PLAYERS_ENDPOINT = {
  path: '/ISteamUserStats/GetNumberOfCurrentPlayers/v1/',
  schema: z.object({
    response: z.object({
      result: z.number(),
      player_count: z.number().optional(),
    }),
  }),
  // An unknown or unreleased app.
  emptyStatus: 404,
};

const NEWS_ENDPOINT = {
  path: '/ISteamNews/GetNewsForApp/v2/',
  schema: z.object({
    appnews: z
      .object({
        newsitems: createListSchema(
          z.object({
            gid: z.string(),
            title: z.string(),
            url: z.string(),
            date: z.number(),
          }),
        ),
      })
      .optional(),
  }),
  // An app without a news feed.
  emptyStatus: 403,
};

const STEAM_PURCHASES_ONLY = 0;
const ALL_PURCHASE_TYPES = 1;

export async function fetchReviews(
  host: ValveHost,
  appId: number,
  isFree: boolean,
): Promise<ReviewSummary | null> {
  const { response } = await host.fetchBody(REVIEWS_ENDPOINT, {
    appid: appId,
    // The default is English only.
    'languages[0]': 'all',
    // These match the score on the store page.
    purchase_type: isFree ? ALL_PURCHASE_TYPES : STEAM_PURCHASES_ONLY,
    filter: 1,
    num_per_page: 1,
  });
  const summary = response.query_summary;
  return summary
    ? {
        reviewScoreDesc: summary.review_score_desc,
        positive: summary.total_positive,
        negative: summary.total_negative,
      }
    : null;
}

export async function fetchCurrentPlayers(
  host: ValveHost,
  appId: number,
): Promise<number | null> {
  const { response } = await host.fetchBody(PLAYERS_ENDPOINT, { appid: appId });
  return response.player_count ?? null;
}

export async function fetchNews(
  host: ValveHost,
  appId: number,
): Promise<NewsItem[]> {
  const { appnews } = await host.fetchBody(NEWS_ENDPOINT, {
    appid: appId,
    count: MAX_NEWS_ITEM_COUNT,
    // 0 would return each post's full text, which the app does not show.
    maxlength: 1,
    feeds: 'steam_community_announcements',
  });
  return (appnews?.newsitems ?? [])
    .slice(0, MAX_NEWS_ITEM_COUNT)
    .map(({ gid, title, url, date }) => ({
      gid,
      title,
      url,
      publishedAt: date * SECOND_MS,
    }));
}
