import type { Channel } from '../../src/db/schema/channels.ts';
import type { DevContext } from '../context.ts';

export interface ControlContext extends DevContext {
  /** The channel that is selected on the simulator page. */
  channel: Channel | undefined;
}

/** A row of buttons on the simulator page: a switch if it has getValue, and actions otherwise. */
export interface SimulatorControl {
  id: string;
  label: string;
  options: { value: string; label: string }[];
  getValue?(context: ControlContext): string | undefined;
  applyOption?(context: ControlContext, value: string): Promise<void> | void;
  /** Lines of text shown under the buttons, such as the latest pushes or mail. */
  getLines?(context: ControlContext): string[];
}
