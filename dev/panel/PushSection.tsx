import type { SectionProps } from './section-props';

export function PushSection(_props: SectionProps) {
  return null;
}
