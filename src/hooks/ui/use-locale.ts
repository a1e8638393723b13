import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import { formatDate, type DateStyle } from '@/lib/time/format-date';
import type { DeviceLocale } from '@/services/device/device';

type Locale = DeviceLocale & { formatDate: (time: number | Date, style: DateStyle) => string };

export function useLocale(): Locale {
  const { device } = useRuntime().services;
  const [locale, setLocale] = useState(device.getLocale);
  // The user changes the region and the clock format while the app is in the background.
  useEffect(() => device.subscribeToForeground(() => setLocale(device.getLocale())), [device]);
  return { ...locale, formatDate: (time, style) => formatDate(time, style, locale) };
}
