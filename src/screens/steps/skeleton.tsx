import {STEP_KINDS} from '@seamlane/contract';
import {Column, Row} from '../../components/Layout';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';

export function StepsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={124} radius={20} />
      {STEP_KINDS.map(kind => (
        <Row key={kind} align="flex-start">
          <SkeletonBlock width={28} height={28} radius={14} />
          <Column flex={1}>
            <SkeletonBlock height={110} radius={16} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
