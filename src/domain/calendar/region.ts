export const REGIONS = ['israel', 'diaspora'] as const;

/** Selects the festival days and the weekly Torah readings. */
export type Region = (typeof REGIONS)[number];

const ISRAEL_TIME_ZONES = ['Asia/Jerusalem', 'Asia/Tel_Aviv', 'Israel'];

export function chooseRegion(timeZone: string): Region {
  return ISRAEL_TIME_ZONES.includes(timeZone) ? 'israel' : 'diaspora';
}
