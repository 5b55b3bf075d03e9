import type { SectionProps } from './section-props';

export function BillingSection(_props: SectionProps) {
  return null;
}
