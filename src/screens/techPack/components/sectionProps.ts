import type {TechPackChange, TechPackContent} from '@seamlane/contract/tech-packs';

/** A section renders nothing when its part of `content` is empty. */
export interface SectionProps {
  content: TechPackContent;
  changes: TechPackChange[];
}
