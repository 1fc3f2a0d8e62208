import type { Dependencies } from '../src/dependencies.ts';
import type { AdjustableClock } from './clock.ts';
import type { Fakes } from './fakes/index.ts';

export interface DevContext {
  dependencies: Dependencies;
  fakes: Fakes;
  clock: AdjustableClock;
}
