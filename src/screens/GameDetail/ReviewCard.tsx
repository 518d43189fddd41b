import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Card, CardPanel, RowGroup } from '../../components/Card/Card';
import {
  Explainable,
  InfoIcon,
} from '../../components/Explainable/Explainable';
import { Icon } from '../../components/Icon/Icon';
import { InfoRow } from '../../components/InfoRow/InfoRow';
import { LabeledValue } from '../../components/LabeledValue/LabeledValue';
import { Row } from '../../components/Layout/Layout';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import {
  calculatePositivePct,
  findNextReviewLabel,
  MIN_MIXED_PCT,
  MIN_MOSTLY_POSITIVE_PCT,
} from '../../domain/reviewLabels';
import type { ReviewSummary } from '../../domain/types';
import type { Tone } from '../../styles/colors';
import { EXPLANATIONS } from '../../utils/explanations';
import { formatCount, formatQuantity } from '../../utils/formatNumbers';

function getScoreTone(positivePct: number): Tone {
  if (positivePct >= MIN_MOSTLY_POSITIVE_PCT) {
    return 'positive';
  }
  return positivePct >= MIN_MIXED_PCT ? 'warning' : 'negative';
}

function NextLabel({ reviews }: { reviews: ReviewSummary }): ReactElement {
  const next = findNextReviewLabel(reviews);
  return (
    <Explainable explanation={EXPLANATIONS.nextReviewLabel}>
      <CardPanel>
        {next ? (
          <AppText>
            {formatQuantity(next.requiredPositiveCount, 'more positive review')}{' '}
            to reach <AppText variant="bodyStrong">{next.label}</AppText>{' '}
            <InfoIcon />
          </AppText>
        ) : (
          <AppText>This is Steam’s highest label.</AppText>
        )}
      </CardPanel>
    </Explainable>
  );
}

export function ReviewCard({
  reviews,
}: {
  reviews: ReviewSummary;
}): ReactElement {
  const { positive, negative, reviewScoreDesc } = reviews;
  const positivePct = calculatePositivePct(reviews);
  if (positivePct === null) {
    return (
      <RowGroup>
        <InfoRow
          icon="thumbs-up"
          title="No reviews yet"
          text="Steam gives a game its first label at 10 reviews."
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <View>
        <LabeledValue
          value={
            <Caption>{formatQuantity(positive + negative, 'review')}</Caption>
          }>
          <AppText color="textSecondary">Review score</AppText>
        </LabeledValue>
        <Row wrap>
          <AppText variant="title">{reviewScoreDesc}</AppText>
          <Badge label={`${positivePct}%`} tone={getScoreTone(positivePct)} />
        </Row>
      </View>
      <ProgressBar
        fraction={positive / (positive + negative)}
        color="netSeries"
        trackColor="negativeSeries"
      />
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Icon name="thumbs-up" color="positive" />
          <AppText>{formatCount(positive)} positive</AppText>
        </Row>
        <Row gap="xs">
          <Icon name="thumbs-down" color="negative" />
          <AppText>{formatCount(negative)} negative</AppText>
        </Row>
      </Row>
      <NextLabel reviews={reviews} />
    </Card>
  );
}
