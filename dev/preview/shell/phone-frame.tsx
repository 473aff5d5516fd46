import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { ControlPanel } from './control-panel';

export function PhoneFrame(): ReactElement {
  const [queryClient] = useState(() => new QueryClient());
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <QueryClientProvider client={queryClient}>
      <main className="preview">
        <div className="phone">
          <iframe ref={frameRef} title="Phone" src={window.location.href} />
        </div>
        <ControlPanel getAppWindow={() => frameRef.current?.contentWindow ?? null} />
      </main>
    </QueryClientProvider>
  );
}
