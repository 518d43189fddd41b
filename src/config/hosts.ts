/** The only origin that receives the API key. */
export const PARTNER_API_ORIGIN = 'https://partner.steam-api.com';
export const PUBLIC_API_ORIGIN = 'https://api.steampowered.com';
export const STORE_ORIGIN = 'https://store.steampowered.com';
