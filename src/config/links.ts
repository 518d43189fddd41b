export const APPLE_TERMS_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';
export const GOOGLE_TERMS_URL = 'https://play.google.com/about/play-terms/';
