import type { Dependencies } from '@/dependencies';
import type { FakeBilling } from '../fakeBilling';
import type { FakePush } from '../fakePush';

export interface SectionProps {
  dependencies: Dependencies;
  fakes: { billing: FakeBilling; push: FakePush };
  /** Runs a panel command, refreshes every query and closes the panel, or shows the failure. */
  runCommand(command: () => unknown): void;
}
