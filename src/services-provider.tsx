import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ApiContext, SocketContext } from '@/api';
import { DeviceContext } from '@/device';
import { ScoringContext } from '@/scoring';
import { SessionContext } from '@/session';

import type { Services } from './create-services';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return (
    <DeviceContext value={services.adapters}>
      <SessionContext value={services.sessionStore}>
        <ApiContext value={services.api}>
          <SocketContext value={services.socket}>
            <ScoringContext value={services.scoring}>
              <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
            </ScoringContext>
          </SocketContext>
        </ApiContext>
      </SessionContext>
    </DeviceContext>
  );
}
