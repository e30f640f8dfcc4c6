export const REGIONS = ["US", "GB", "DE", "EU"] as const;

/** Selects the preferred food source, the wording of names and the sizes of containers. */
export type Region = (typeof REGIONS)[number];

const COUNTRY_CODES: [Region, string][] = [
  ["US", "US CA MX PR GU VI AS PH"],
  ["GB", "GB UK IE AU NZ ZA IN PK BD LK NP SG MY HK MT NG KE GH IM JE GG GI"],
  ["DE", "DE AT CH LI LU"],
];

/** The region whose foods and words suit an ISO 3166 `countryCode`. Other countries get "EU". */
export function resolveRegion(countryCode: string | null | undefined): Region {
  const code = countryCode?.trim().toUpperCase() ?? "";
  return COUNTRY_CODES.find(([, codes]) => codes.split(" ").includes(code))?.[0] ?? "EU";
}

export const REGION_LABELS: Record<Region, string> = {
  US: "United States",
  GB: "United Kingdom",
  DE: "Germany",
  EU: "Elsewhere",
};

/** The standard volume of each drink container, by region. */
export const CONTAINER_MILLILITRES: Record<Region, Record<string, number>> = {
  US: { glass: 244, mug: 300, can: 355, pint: 473, shot: 44 },
  GB: { glass: 250, mug: 300, can: 330, pint: 568, shot: 25 },
  DE: { glass: 250, mug: 300, can: 330, pint: 500, shot: 20 },
  EU: { glass: 250, mug: 300, can: 330, pint: 500, shot: 40 },
};
