import type { WeatherMeta } from '@capsule/contract';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';

export interface WeatherCondition {
  label: string;
  icon: LucideIcon;
  /** Light in both themes: the card's text is always dark. */
  gradient: readonly [string, string];
  /** WMO codes. The first one is stored when the creator selects this condition. */
  codes: readonly [number, ...number[]];
}

const OVERCAST: WeatherCondition = {
  label: 'Overcast',
  icon: Cloud,
  gradient: ['#E3E5EA', '#C2C8D4'],
  codes: [3],
};

export const WEATHER_CONDITIONS: readonly WeatherCondition[] = [
  { label: 'Clear', icon: Sun, gradient: ['#FAE1AA', '#F4BC8A'], codes: [0, 1] },
  { label: 'Partly cloudy', icon: CloudSun, gradient: ['#C9DFF2', '#F6E3B8'], codes: [2] },
  OVERCAST,
  { label: 'Fog', icon: CloudFog, gradient: ['#ECE8E2', '#CDCBCB'], codes: [45, 48] },
  {
    label: 'Drizzle',
    icon: CloudDrizzle,
    gradient: ['#D8E7E9', '#B2CCD5'],
    codes: [53, 51, 55, 56, 57],
  },
  {
    label: 'Rain',
    icon: CloudRain,
    gradient: ['#C8DBEF', '#A5BEDF'],
    codes: [63, 61, 65, 66, 67, 80, 81, 82],
  },
  {
    label: 'Snow',
    icon: Snowflake,
    gradient: ['#F1F6FB', '#CFE0F2'],
    codes: [73, 71, 75, 77, 85, 86],
  },
  {
    label: 'Thunderstorm',
    icon: CloudLightning,
    gradient: ['#DCD3EE', '#BFB5DC'],
    codes: [95, 96, 99],
  },
];

export function getWeatherCondition(code: number): WeatherCondition {
  return WEATHER_CONDITIONS.find(({ codes }) => codes.includes(code)) ?? OVERCAST;
}

/** Prefers the server's name for the code, which is more specific than its group's label. */
export function getConditionName({ condition, code }: WeatherMeta): string {
  return condition ?? getWeatherCondition(code).label;
}
