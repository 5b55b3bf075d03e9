import { use } from 'react';
import { MeContext } from './use-me';

export const useIsSignedOut = () => use(MeContext) === null;
export const useIsSignedIn = () => use(MeContext) !== null;
export const useIsInSetup = () => use(MeContext)?.isSetupComplete === false;
export const useIsMember = () => use(MeContext)?.isSetupComplete === true;
