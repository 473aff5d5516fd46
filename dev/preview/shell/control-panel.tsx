import type { Plan } from '@kids-stem/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { FakeBilling } from '../../billing/fake-billing';
import { ControlClient } from '../../control-client';
import { controlUrl } from '../environment';
import { isNetworkEnabled, setNetworkEnabled } from '../services/browser-network';
import { readSignedInProfile } from './read-signed-in-profile';

const POLL_INTERVAL_MS = 1000;
const PURCHASE_OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'unreachable',
] satisfies FakeBilling['purchaseOutcome'][];

const control = new ControlClient(controlUrl);

interface ControlPanelProps {
  getAppWindow: () => Window | null;
}

export function ControlPanel({ getAppWindow }: ControlPanelProps): ReactElement {
  const { data: status } = useQuery({ queryKey: ['status'], queryFn: () => control.getStatus() });
  const { data: mail } = useQuery({
    queryKey: ['mail'],
    queryFn: () => control.getLatestMail(),
    refetchInterval: POLL_INTERVAL_MS,
  });

  function selectPurchaseOutcome(optionIndex: number): void {
    const billing = getAppWindow()?.fakeBilling;
    const outcome = PURCHASE_OUTCOMES[optionIndex];
    if (!billing || !outcome) return;
    billing.purchaseOutcome = outcome;
    billing.isReachable = outcome !== 'unreachable';
  }

  return (
    <aside className="panel">
      <h1>STEM Builder preview</h1>
      <p>The phone app in a browser. These controls are not part of the app.</p>
      {status?.recognizer === 'fake' && (
        <p className="notice">
          Scan results are samples. Run <code>npm run models:prepare</code> to recognize real
          photos.
        </p>
      )}
      <section>
        <h2>Sign-in code</h2>
        <output aria-label="Latest sign-in code">{mail?.code ?? '······'}</output>
        <p>{mail?.email ? `Sent to ${mail.email}` : 'Enter any e-mail address in the app.'}</p>
      </section>
      <section>
        <PlanSwitch onChanged={() => getAppWindow()?.location.reload()} />
        <label>
          Network
          <input
            type="checkbox"
            role="switch"
            defaultChecked={isNetworkEnabled()}
            onChange={({ target }) => setNetworkEnabled(target.checked)}
          />
        </label>
        <label>
          Next purchase
          <select onChange={({ target }) => selectPurchaseOutcome(target.selectedIndex)}>
            {PURCHASE_OUTCOMES.map((outcome) => (
              <option key={outcome}>{outcome}</option>
            ))}
          </select>
        </label>
      </section>
    </aside>
  );
}

function PlanSwitch({ onChanged }: { onChanged: () => void }): ReactElement {
  const { data: profile, refetch } = useQuery({
    queryKey: ['profile'],
    queryFn: readSignedInProfile,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { mutate: setPlan } = useMutation({
    mutationFn: (plan: Plan) => control.setPlan(profile?.email ?? '', plan),
    onSuccess: () => {
      onChanged();
      return refetch();
    },
  });

  return (
    <label>
      {profile ? 'Pro plan' : 'Pro plan (sign in first)'}
      <input
        type="checkbox"
        role="switch"
        disabled={!profile}
        checked={profile ? profile.plan !== 'free' : false}
        onChange={({ target }) => setPlan(target.checked ? 'pro_lifetime' : 'free')}
      />
    </label>
  );
}
