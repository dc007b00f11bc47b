import { useMemo } from 'react';

import { useServices } from '../services/ServicesContext';
import { createFormatter, type Formatter } from './createFormatter';

export function useFormatter(): Formatter {
  const { locale } = useServices();
  return useMemo(() => createFormatter(locale.getPreferences()), [locale]);
}
