/** One IANA zone, with its city, for each of Brazil's four UTC offsets. */
export const BRAZIL_TIME_ZONES: Record<string, string> = {
  'America/Sao_Paulo': 'Brasília (UTC−3)',
  'America/Manaus': 'Manaus (UTC−4)',
  'America/Rio_Branco': 'Rio Branco (UTC−5)',
  'America/Noronha': 'Fernando de Noronha (UTC−2)',
};

export function getTimeZoneLabel(timeZone: string): string {
  return BRAZIL_TIME_ZONES[timeZone] ?? timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}
