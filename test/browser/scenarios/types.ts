import { AppPage } from '../AppPage';

/** Brings the app into a series of states, and calls `inspectState` in each. */
export type Scenario = (
  app: AppPage,
  inspectState: (stateName: string) => Promise<void>,
) => Promise<void>;
