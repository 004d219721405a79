import {range} from 'es-toolkit';
import {Column, Row} from '../../components/Layout';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {CARD_GAP} from '../../utils/theme';

export function ItemGridSkeleton() {
  return (
    <Skeleton>
      {range(3).map(rowIndex => (
        <Row key={rowIndex} gap={CARD_GAP}>
          {range(2).map(columnIndex => (
            <Column key={columnIndex} flex={1} gap={8}>
              <SkeletonBlock height={156} radius={16} />
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="80%" />
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

export function ItemSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={104} height={104} radius={12} />
      <SkeletonBlock width="70%" height={22} />
      <SkeletonBlock height={84} radius={20} />
      <SkeletonBlock height={220} radius={20} />
    </Skeleton>
  );
}
