import { useState } from 'react';

import { formatDate, type DateStyle } from '@/lib/time/format-date';
import type { DeviceLocale } from '@/services/device/device';

import { useRuntime } from './use-runtime';

type Locale = DeviceLocale & { formatDate: (time: number | Date, style: DateStyle) => string };

export function useLocale(): Locale {
  const [locale] = useState(useRuntime().services.device.getLocale);
  return { ...locale, formatDate: (time, style) => formatDate(time, style, locale) };
}
