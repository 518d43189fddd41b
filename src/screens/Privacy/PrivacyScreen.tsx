import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card/Card';
import { InfoRow, type InfoRowProps } from '../../components/InfoRow/InfoRow';
import { ScreenScroll } from '../../components/Screen/Screen';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { RETENTION_DAY_COUNT } from '../../config/limits';

const STATEMENTS: InfoRowProps[] = [
  {
    icon: 'key',
    title: 'Your key goes only to Valve',
    text: 'It is kept in this phone’s keychain and sent over HTTPS to Valve’s partner API. It is never synced or transferred to another device.',
  },
  {
    icon: 'mobile-screen',
    title: 'Reports stay on this phone',
    text: `Launchtally has no server. It keeps ${RETENTION_DAY_COUNT} days of reports in private storage. They are left out of backups, as are your events and goals.`,
  },
  {
    icon: 'bell',
    title: 'Alerts are made on this phone',
    text: 'No notification service receives your key, App IDs, game names or reports, and no alert shows revenue.',
  },
  {
    icon: 'share-nodes',
    title: 'You choose what is shared',
    text: 'An export goes only where you send it. A widget shows its figures to anyone who sees your home screen.',
  },
  {
    icon: 'credit-card',
    title: 'Your app store handles billing',
    text: 'Apple or Google processes subscriptions under its own privacy policy, and receives none of your Steam data.',
  },
  {
    icon: 'eye-slash',
    title: 'No ads, analytics or tracking',
    text: 'Delete all data, in Settings, erases everything that Launchtally holds.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy">
      <ScreenScroll>
        <RowGroup>
          {STATEMENTS.map(statement => (
            <InfoRow key={statement.title} {...statement} />
          ))}
        </RowGroup>
      </ScreenScroll>
    </StackScreen>
  );
}
