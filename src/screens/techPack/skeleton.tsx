import {Skeleton, SkeletonBlock} from '../../components/Skeleton';

export function TechPackSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={84} radius={20} />
      <SkeletonBlock width="25%" height={22} />
      <SkeletonBlock height={72} radius={20} />
      <SkeletonBlock width="45%" height={22} />
      <SkeletonBlock height={260} radius={20} />
    </Skeleton>
  );
}
