import {renderMarkSvg} from '@seamlane/contract';

export const MARK_URL = `data:image/svg+xml,${encodeURIComponent(renderMarkSvg())}`;

export function Mark({size}: {size: number}) {
  return <img src={MARK_URL} alt="" width={size} height={size} />;
}
