import type { ReactElement } from 'react';
import { Caption } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';

export function KeyWarning(): ReactElement {
  return (
    <>
      <Banner
        icon="shield-halved"
        tone="warning"
        title="Keep this key private."
        message="It can read financial data for every app in your partner account."
      />
      <Caption>
        Valve designs these keys for servers, so an IP allowlist on the group
        can block a phone. To revoke the key, delete it or its group in
        Steamworks under Manage Groups.
      </Caption>
    </>
  );
}
