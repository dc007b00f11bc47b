import weatherCodes from '../../data/weather-codes.json' with { type: 'json' };

const conditionNamesByCode: Record<number, string> = weatherCodes;

/** Returns undefined for a WMO code that `weather-codes.json` does not list. */
export function getConditionName(code: number): string | undefined {
  return conditionNamesByCode[code];
}
