import { useEffect, useState } from 'react';

import type { AppContext } from '@application/app-context';
import { startApp } from '@application/start-app';
import type { AppServices } from '@domain/ports/app-services';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

type Startup =
  | { status: 'loading' }
  | { status: 'started'; app: AppContext }
  | { status: 'failed'; error: unknown };

function attemptStartup(services: AppServices): Promise<Startup> {
  return startApp(services).then(
    (app) => ({ status: 'started', app }),
    (error: unknown) => ({ status: 'failed', error }),
  );
}

export function useStartup(services: AppServices): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    void attemptStartup(services).then(setStartup);
  }, [services]);

  // Startup can repair storage, so two attempts must never overlap.
  const [retryStartup] = useExclusiveAction(() => attemptStartup(services).then(setStartup));

  return { startup, retryStartup };
}
