import type { WeatherMeta } from '@capsule/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServerClock } from '../../../../api/ApiContext';
import { useIsOnline } from '../../../../api/useIsOnline';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { Skeleton } from '../../../../components/Skeleton';
import type { Coordinates } from '../../../../services/location';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../../../theme/metrics';
import { PAPER_CARD_MIN_HEIGHT } from '../../cards/paperCardStyles';
import { WeatherCard } from '../../cards/WeatherCard';
import { useCurrentWeather } from '../weatherQueries';
import { EditorSheet } from './EditorSheet';
import { WeatherFields } from './WeatherFields';

/** The initial values of a manual entry, which does not display its wind. */
const MANUAL_WEATHER = { tempC: 20, windKmh: 0, code: 0, source: 'manual' } as const;

const CHIP_ROW_WIDTHS = ['66%', '84%', '88%'] as const;

interface WeatherSheetProps {
  isVisible: boolean;
  coordinates: Coordinates;
  /** The draft's weather. Without it, the sheet requests the current weather. */
  savedWeather: WeatherMeta | undefined;
  onSave: (weather: WeatherMeta) => void;
  onClose: () => void;
}

export function WeatherSheet({
  isVisible,
  coordinates,
  savedWeather,
  onSave,
  onClose,
}: WeatherSheetProps): ReactElement {
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const [initialWeather] = useState(savedWeather);
  const [correctedWeather, setCorrectedWeather] = useState<WeatherMeta | null>(null);
  const [isTemperatureValid, setIsTemperatureValid] = useState(true);
  const query = useCurrentWeather(coordinates, isVisible && !initialWeather);
  const weather = correctedWeather ?? initialWeather ?? query.data;
  const isUnavailable = !weather && query.errorUpdateCount > 0;

  function startManualEntry(): void {
    const observedAt = new Date(clock.getTimeMs()).toISOString();
    setCorrectedWeather({ ...MANUAL_WEATHER, ...coordinates, observedAt });
  }

  function renderFooter(): ReactNode {
    if (isUnavailable) {
      return (
        <>
          <Button
            label="Try again"
            isLoading={query.isFetching}
            onPress={() => void query.refetch()}
          />
          <Button label="Describe it myself" variant="secondary" onPress={startManualEntry} />
          <Button label="Skip weather" variant="plain" onPress={onClose} />
        </>
      );
    }
    return (
      <Button
        label={initialWeather ? 'Save weather' : 'Add weather'}
        disabled={!weather || !isTemperatureValid}
        onPress={() => weather && onSave(weather)}
      />
    );
  }

  return (
    <EditorSheet
      isVisible={isVisible}
      title={isUnavailable ? undefined : 'What was the weather?'}
      discardQuestion={correctedWeather ? 'Discard your changes?' : null}
      onDiscard={onClose}
      renderFooter={renderFooter}
    >
      {weather && (
        <>
          <WeatherCard weather={weather} />
          <WeatherFields
            weather={weather}
            isTemperatureValid={isTemperatureValid}
            onCorrect={(changes) =>
              setCorrectedWeather({ ...weather, ...changes, source: 'manual' })
            }
            onValidityChange={setIsTemperatureValid}
          />
        </>
      )}
      {isUnavailable && (
        <View style={styles.unavailable}>
          <EmptyState
            icon={CloudOff}
            title="Weather unavailable"
            message={`${isOnline ? 'We couldn’t get it for this place.' : 'You’re offline.'} Describe it yourself, or seal the capsule without it.`}
          />
        </View>
      )}
      {!weather && !isUnavailable && (
        <View
          accessible
          role="progressbar"
          accessibilityLabel="Loading the weather"
          style={styles.skeleton}
        >
          <Skeleton height={PAPER_CARD_MIN_HEIGHT} radius={RADIUS.card} />
          <Skeleton width="35%" />
          <Skeleton height={BUTTON_HEIGHT} radius={RADIUS.tile} />
          {CHIP_ROW_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={34} radius={RADIUS.full} />
          ))}
        </View>
      )}
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  unavailable: { marginTop: -12, marginBottom: -36 },
});
