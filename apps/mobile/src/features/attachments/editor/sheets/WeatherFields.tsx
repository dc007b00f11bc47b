import type { WeatherMeta } from '@capsule/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/Chip';
import { IconButton } from '../../../../components/IconButton';
import { TextField } from '../../../../components/TextField';
import { convertFromCelsius } from '../../../../formatting/units';
import { useFormatter } from '../../../../formatting/useFormatter';
import { SPACING } from '../../../../theme/metrics';
import { getWeatherCondition, WEATHER_CONDITIONS } from '../../cards/weatherConditions';
import { parseTemperature } from './formValidation';

const UNIT_SYMBOLS = { celsius: '°C', fahrenheit: '°F' };

interface WeatherFieldsProps {
  weather: WeatherMeta;
  isTemperatureValid: boolean;
  onCorrect: (changes: Partial<WeatherMeta>) => void;
  onValidityChange: (isTemperatureValid: boolean) => void;
}

export function WeatherFields({
  weather,
  isTemperatureValid,
  onCorrect,
  onValidityChange,
}: WeatherFieldsProps): ReactElement {
  const unit = useFormatter().preferences.temperatureUnit;
  const temperature = Math.round(convertFromCelsius(weather.tempC, unit));
  const [temperatureText, setTemperatureText] = useState(String(temperature));
  const [isTyping, setIsTyping] = useState(false);
  const selectedCondition = getWeatherCondition(weather.code);
  // An empty field or a lone minus sign is incomplete input, not an error.
  const isIncomplete = isTyping && /^-?$/.test(temperatureText);

  function changeTemperature(text: string): void {
    const tempC = parseTemperature(text, unit);
    setTemperatureText(text);
    onValidityChange(tempC !== null);
    if (tempC !== null) onCorrect({ tempC });
  }

  return (
    <>
      <TextField
        label={`Temperature (${UNIT_SYMBOLS[unit]})`}
        value={temperatureText}
        error={
          isTemperatureValid || isIncomplete ? null : 'Enter a real temperature, like 18 or -4.'
        }
        // The numeric keypad of iOS has no minus sign.
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={changeTemperature}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        trailing={
          <View style={styles.stepper}>
            <IconButton
              icon={Minus}
              size={34}
              accessibilityLabel="One degree colder"
              onPress={() => changeTemperature(String(temperature - 1))}
            />
            <IconButton
              icon={Plus}
              size={34}
              accessibilityLabel="One degree warmer"
              onPress={() => changeTemperature(String(temperature + 1))}
            />
          </View>
        }
      />
      <View style={styles.conditions}>
        {WEATHER_CONDITIONS.map((condition) => (
          <Chip
            key={condition.label}
            label={condition.label}
            icon={condition.icon}
            isSelected={condition === selectedCondition}
            onPress={() => onCorrect({ code: condition.codes[0], condition: condition.label })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', marginEnd: -SPACING.md },
  conditions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
