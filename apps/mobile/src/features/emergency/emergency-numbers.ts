export interface EmergencyNumber {
  name: string;
  number: string;
}

const EU_REGION_CODES = new Set(
  'AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE'.split(' '),
);

/** Returns no number for a region whose number has not been verified. */
export function getEmergencyNumbers(regionCode: string | null): EmergencyNumber[] {
  if (regionCode === 'US') {
    return [
      { name: 'Emergency', number: '911' },
      { name: 'Poison Help', number: '1-800-222-1222' },
    ];
  }
  if (regionCode === 'GB') return [{ name: 'Emergency', number: '999' }];
  if (regionCode && EU_REGION_CODES.has(regionCode)) return [{ name: 'Emergency', number: '112' }];
  return [];
}
