import { createRequiredContext } from './create-required-context';

/** True while the app lock covers the screens, which stay mounted under it. */
export const [AppCoverContext, useIsAppCovered] = createRequiredContext<boolean>('AppCoverContext');
