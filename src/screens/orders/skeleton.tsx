import {range} from 'es-toolkit';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';

export function OrdersSkeleton() {
  return (
    <Skeleton>
      {range(3).map(index => (
        <Card key={index}>
          <Row gap={12}>
            <SkeletonBlock width={68} height={68} radius={14} />
            <Column flex={1} gap={10}>
              <SkeletonBlock width="40%" height={12} />
              <SkeletonBlock width="85%" height={18} />
            </Column>
          </Row>
          <SkeletonBlock />
          <SkeletonBlock width="45%" height={24} radius={12} />
        </Card>
      ))}
    </Skeleton>
  );
}
