import type { PublicProfile, ReviewContent } from '@marram/core';
import moment from 'moment';
import type { PropsWithChildren, ReactNode } from 'react';
import { Avatar, Card, Column, FoldedText, Icon, type IconName, Row, Text } from '../../components';
import { joinFacts } from '../../lib/format';
import type { ColorName } from '../../lib/theme';
import { Stars } from './Stars';

interface ReviewCardProps extends PropsWithChildren {
  review: ReviewContent & { createdAt: string };
  author: PublicProfile;
  title: string;
  targetName: string;
  /** ReviewTag elements, shown beside the stars. */
  tags: ReactNode;
  headerAction?: ReactNode;
}

export function ReviewCard({
  review,
  author,
  title,
  targetName,
  tags,
  headerAction,
  children,
}: ReviewCardProps) {
  return (
    <Card role="article">
      <Row gap="md">
        <Avatar name={author.displayName} photoUrl={author.photoUrl} size={36} />
        <Column fill>
          <Text variant="smallStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {joinFacts([targetName, moment(review.createdAt).format('D MMM YYYY')])}
          </Text>
        </Column>
        {headerAction}
      </Row>
      <Row gap="md" wrap>
        <Stars count={review.stars} />
        {tags}
      </Row>
      <FoldedText key={review.text} text={review.text} />
      {children}
    </Card>
  );
}

export function ReviewTag({
  icon,
  label,
  color,
}: {
  icon: IconName;
  label: string;
  color: ColorName;
}) {
  return (
    <Row style={{ gap: 4 }}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}
