import type { components } from '@app/generated/api';

type Schemas = components['schemas'];

export type Business = Schemas['BusinessResponse'];
export type NearbyBusiness = Schemas['NearbyBusiness'];
export type BusinessPage = Schemas['BusinessPage'];
export type BusinessUpdate = Schemas['BusinessUpdate'];

interface HoursLine {
  label: string;
  /** Null when the line is not days followed by times. */
  times: string | null;
}

const WEB_SCHEME = /^https?:\/\//i;
const DAYS_AND_TIMES =
  /^((?:mon|tue|wed|thu|fri|sat|sun|bank hol)\D*?):?\s+(\d.*|closed)$/i;

export function splitHoursLines(hoursText: string): string[] {
  return hoursText
    .split(/[\n;]/)
    .map(line => line.trim())
    .filter(Boolean);
}

export function parseHoursLine(line: string): HoursLine {
  const [, label = line, times = null] = DAYS_AND_TIMES.exec(line) ?? [];
  return { label, times };
}

/** Null unless the website is http or https, since another scheme could start any app. */
export function getWebsiteUrl({
  website,
}: Pick<Business, 'website'>): string | null {
  return website !== null && WEB_SCHEME.test(website) ? website : null;
}

export function getWebsiteHost(url: string): string {
  return url.replace(WEB_SCHEME, '').replace(/^www\.|[/?#].*/gi, '');
}
