import type { Session } from '../../src/rules/sessions.js';
import type { DevContext } from '../dev-context.js';

/** A button of the dev panel. End-to-end tests run it by name. */
export interface DevAction {
  name: string;
  label: string;
  run(context: DevContext, session: Session): Promise<void>;
}
