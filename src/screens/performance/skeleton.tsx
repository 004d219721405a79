import {range} from 'es-toolkit';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {CARD_GAP} from '../../utils/theme';

function FigureSkeleton() {
  return (
    <Column flex={1}>
      <Card>
        <SkeletonBlock width={32} height={32} />
        <SkeletonBlock width="50%" height={26} />
        <SkeletonBlock width="80%" />
      </Card>
    </Column>
  );
}

export function PerformanceSkeleton() {
  return (
    <Skeleton>
      {range(3).map(index => (
        <Row key={index} gap={CARD_GAP}>
          <FigureSkeleton />
          <FigureSkeleton />
        </Row>
      ))}
      <SkeletonBlock height={220} radius={20} />
    </Skeleton>
  );
}
