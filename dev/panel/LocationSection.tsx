import type { SectionProps } from './section-props';

export function LocationSection(_props: SectionProps) {
  return null;
}
