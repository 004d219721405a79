import {range} from 'es-toolkit';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Row gap={14}>
          <SkeletonBlock width={56} height={56} radius={16} />
          <Column flex={1} gap={8}>
            <SkeletonBlock width="80%" height={18} />
            <SkeletonBlock width="45%" />
          </Column>
        </Row>
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Card>
      {range(3).map(index => (
        <Column key={index}>
          <SkeletonBlock width="45%" height={20} />
          <SkeletonBlock height={88} radius={16} />
        </Column>
      ))}
    </Skeleton>
  );
}
