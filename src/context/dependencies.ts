import type { Dependencies } from '@/dependencies';
import { createRequiredContext } from './create-required-context';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<Dependencies>('DependenciesContext');
