import type { ReactElement } from 'react';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { GameArtwork } from '../../components/GameArtwork/GameArtwork';
import { Column, Row } from '../../components/Layout/Layout';
import type { GameCandidate } from '../../services/valve/fetchGameCandidate';

function describeListing({ listing }: GameCandidate): string | null {
  if (!listing) {
    return 'Steam’s store didn’t answer, so give it a name below.';
  }
  if (!listing.value) {
    return 'It has no public store page, so give it a name below.';
  }
  return listing.value.isDlc
    ? 'Steam reports a DLC’s sales under its base game.'
    : null;
}

export function CandidateCard({
  candidate,
}: {
  candidate: GameCandidate;
}): ReactElement {
  const note = describeListing(candidate);
  return (
    <Card>
      <Row gap="md">
        <GameArtwork game={candidate} listing={candidate.listing?.value} />
        <Column grow>
          <AppText variant="item">{candidate.name}</AppText>
          <Caption color="positive">In your partner account</Caption>
        </Column>
      </Row>
      {note !== null && <Caption>{note}</Caption>}
    </Card>
  );
}
