interface FakeCountry {
  code: string;
  name: string;
  region: string;
  language: string;
}

const COUNTRY_ROWS = [
  ['US', 'United States', 'North America', 'english'],
  ['CN', 'China', 'Asia', 'schinese'],
  ['DE', 'Germany', 'Western Europe', 'german'],
  ['GB', 'United Kingdom', 'Western Europe', 'english'],
  ['JP', 'Japan', 'Asia', 'japanese'],
  ['CA', 'Canada', 'North America', 'english'],
  ['FR', 'France', 'Western Europe', 'french'],
  ['BR', 'Brazil', 'Latin America', 'brazilian'],
  ['KR', 'Korea, Republic of', 'Asia', 'koreana'],
  ['AU', 'Australia', 'Oceania', 'english'],
  ['PL', 'Poland', 'Eastern Europe', 'polish'],
  ['ES', 'Spain', 'Western Europe', 'spanish'],
  ['TW', 'Taiwan', 'Asia', 'tchinese'],
  ['NL', 'Netherlands', 'Western Europe', 'dutch'],
  ['IT', 'Italy', 'Western Europe', 'italian'],
  ['SE', 'Sweden', 'Western Europe', 'swedish'],
  ['MX', 'Mexico', 'Latin America', 'latam'],
  ['UA', 'Ukraine', 'Central Asia', 'ukrainian'],
  ['TR', 'Türkiye', 'Middle East', 'turkish'],
  ['CZ', 'Czech Republic', 'Eastern Europe', 'czech'],
  ['AT', 'Austria', 'Western Europe', 'german'],
  ['FI', 'Finland', 'Western Europe', 'finnish'],
  ['TH', 'Thailand', 'South East Asia', 'thai'],
  ['AR', 'Argentina', 'Latin America', 'latam'],
  ['NO', 'Norway', 'Western Europe', 'norwegian'],
  ['NZ', 'New Zealand', 'Oceania', 'english'],
  ['IN', 'India', 'South Asia', 'english'],
  ['ZA', 'South Africa', 'Africa', 'english'],
  ['AE', 'United Arab Emirates', 'Middle East & North Africa', 'arabic'],
  ['XC', 'Unknown Country', 'Other', 'schinese'],
] as const;

/** Largest market first. */
export const COUNTRIES: FakeCountry[] = COUNTRY_ROWS.map(
  ([code, name, region, language]) => ({ code, name, region, language }),
);

export function getCountry(code: string): FakeCountry {
  return (
    COUNTRIES.find(country => country.code === code) ?? {
      code,
      name: `Country ${code}`,
      region: 'Other',
      language: 'english',
    }
  );
}
