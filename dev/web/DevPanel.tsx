import {
  Fragment,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { BILLING_MODES } from '../FakeBilling';
import { TEST_ACCOUNTS } from '../testAccounts';
import {
  type AccountName,
  BrowserHost,
  VALVE_MODES,
  type ValveMode,
} from './BrowserHost';
import { PanelSelect } from './PanelSelect';

const LISTED_APP_COUNT = 6;

interface PanelProps {
  host: BrowserHost;
}

function ValveSection({ host }: PanelProps): ReactElement {
  const [accountName, setAccountName] = useState<AccountName>('solo');
  const { apiKey } = TEST_ACCOUNTS[accountName];
  const apps = host.valve.accounts.get(apiKey)?.apps ?? [];
  return (
    <section>
      <h2>Valve</h2>
      <PanelSelect
        label="Responses"
        values={Object.keys(VALVE_MODES) as ValveMode[]}
        onChange={mode => host.setValveMode(mode)}
      />
      <PanelSelect<AccountName>
        label="Account"
        values={Object.keys(TEST_ACCOUNTS) as AccountName[]}
        formatValue={name => TEST_ACCOUNTS[name].label}
        onChange={setAccountName}
      />
      <p>
        Test key
        <br />
        <code>{apiKey}</code>
      </p>
      <p>
        App IDs
        {apps.slice(0, LISTED_APP_COUNT).map(({ appId, name, kind }) => (
          <Fragment key={appId}>
            <br />
            <code>{appId}</code> {name.slice(0, 21)} ({kind})
          </Fragment>
        ))}
      </p>
      <button onClick={() => host.connectAccount(accountName)}>
        Skip setup and track the whole account
      </button>
    </section>
  );
}

function BillingSection({
  host: {
    fakes: { billing },
  },
}: PanelProps): ReactElement {
  return (
    <section>
      <h2>App store</h2>
      <PanelSelect
        label="Next purchase"
        values={BILLING_MODES}
        onChange={mode => {
          billing.mode = mode;
        }}
      />
      <button onClick={() => billing.grantSubscription()}>Grant Pro</button>
      <button onClick={() => billing.expireSubscription()}>Expire Pro</button>
    </section>
  );
}

function PhoneSection({ host }: PanelProps): ReactElement {
  const { push, scheduler, lifecycle, notifications, links } = host.fakes;
  const [status, setStatus] = useState('');
  const alerts = useSyncExternalStore(
    listener => notifications.deliveryListeners.addListener(listener),
    () => notifications.deliveredAlerts,
  );
  useEffect(
    () => links.openListeners.addListener(url => setStatus(`Opened ${url}`)),
    [links],
  );

  async function runScheduledTask(): Promise<void> {
    setStatus('');
    setStatus(
      (await host.runScheduledTask())
        ? 'The background task has finished.'
        : 'Turn on background checks in Settings › Alerts first.',
    );
  }

  return (
    <section>
      <h2>Phone</h2>
      <PanelSelect
        label="Appearance"
        values={['light dark', 'light', 'dark']}
        formatValue={scheme => scheme.replace('light dark', 'system')}
        onChange={scheme =>
          window.parent.document.documentElement.style.setProperty(
            'color-scheme',
            scheme,
          )
        }
      />
      <PanelSelect
        label="Notifications"
        values={['undetermined', 'granted', 'denied']}
        onChange={permission => {
          push.permission = permission;
          lifecycle.enterForeground();
        }}
      />
      <PanelSelect
        label="Background activity"
        values={['allowed', 'restricted']}
        onChange={value => {
          scheduler.isRestrictedBySystem = value === 'restricted';
          lifecycle.enterForeground();
        }}
      />
      <button onClick={runScheduledTask}>Run background check</button>
      <p>{status}</p>
      {alerts.map(({ id, appId, title, body }) => (
        <button
          key={id}
          onClick={() => notifications.pressListeners.emitValue(appId)}>
          <b>{title}</b> {body}
        </button>
      ))}
    </section>
  );
}

export function DevPanel({ host }: PanelProps): ReactElement {
  return (
    <>
      <h1>Development panel</h1>
      <p>Every service here is a fake. Nothing leaves this page.</p>
      <ValveSection host={host} />
      <BillingSection host={host} />
      <PhoneSection host={host} />
    </>
  );
}
