import {Column} from '../../components/Layout';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';

const BUBBLES = [
  {align: 'flex-start', width: '70%', height: 64},
  {align: 'flex-end', width: '50%', height: 44},
  {align: 'flex-start', width: '45%', height: 44},
  {align: 'flex-end', width: '72%', height: 120},
  {align: 'flex-start', width: '60%', height: 44},
] as const;

export function ChatSkeleton() {
  return (
    <Skeleton>
      {BUBBLES.map(({align, ...size}) => (
        <Column key={size.width} align={align}>
          <SkeletonBlock {...size} radius={18} />
        </Column>
      ))}
    </Skeleton>
  );
}
