import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';

/** Returns the URI of a stored file: `undefined` during the lookup and `null` when it is missing. */
export function useMediaUri(fileName: string): string | null | undefined {
  const { mediaStorage, logError } = useRuntime().services;
  const [lookup, setLookup] = useState<{ fileName: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void mediaStorage
      .getUri(fileName)
      .catch(logError)
      .then((uri) => isCurrent && setLookup({ fileName, uri: uri ?? null }));
    return () => {
      isCurrent = false;
    };
  }, [mediaStorage, logError, fileName]);

  return lookup?.fileName === fileName ? lookup.uri : undefined;
}
