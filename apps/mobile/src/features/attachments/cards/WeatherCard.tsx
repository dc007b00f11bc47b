import type { WeatherMeta } from '@capsule/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/useFormatter';
import { useServices } from '../../../services/ServicesContext';
import { PAPER } from '../../../theme/colors';
import { paperCardStyles } from './paperCardStyles';
import { useOpenLink } from './useOpenLink';
import { getConditionName, getWeatherCondition } from './weatherConditions';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** Open-Meteo's CC BY 4.0 license requires a link beside each display of its data. */
function AttributionLink(): ReactElement {
  const { linking } = useServices();
  const openLink = useOpenLink();
  return (
    <PressableScale
      role="link"
      accessibilityLabel="Weather data by Open-Meteo.com"
      onPress={() => openLink(linking.openUrl(OPEN_METEO_URL))}
      style={styles.link}
    >
      <Text variant="caption" style={[paperCardStyles.text, styles.linkText]}>
        Open-Meteo
      </Text>
    </PressableScale>
  );
}

export function WeatherCard({ weather }: { weather: WeatherMeta }): ReactElement {
  const { formatTemperature, formatWindSpeed, formatMonth } = useFormatter();
  const { icon, gradient } = getWeatherCondition(weather.code);
  const conditionName = getConditionName(weather);
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={paperCardStyles.card}
    >
      <View style={styles.icon}>
        <Icon icon={icon} size={34} tint={PAPER.text} />
      </View>
      <View style={styles.details}>
        <Text variant="numeralLarge" style={paperCardStyles.text}>
          {formatTemperature(weather.tempC)}
        </Text>
        <Text variant="caption" style={paperCardStyles.text}>
          {/* The wind cannot be corrected, so it is not presented as part of a manual entry. */}
          {weather.source === 'manual'
            ? conditionName
            : `${conditionName} · ${formatWindSpeed(weather.windKmh)}`}
        </Text>
        {weather.source === 'live' ? (
          <AttributionLink />
        ) : (
          <Text variant="caption" style={paperCardStyles.text}>
            {weather.source === 'normals'
              ? `Typical for ${formatMonth(weather.observedAt)}`
              : 'As remembered'}
          </Text>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-end', marginBottom: -10 },
  details: { gap: 2 },
  // The padding extends one line of text to a 44 pt target without moving it.
  link: { paddingVertical: 13, marginVertical: -13 },
  linkText: { textDecorationLine: 'underline' },
});
