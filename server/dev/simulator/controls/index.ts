import type { SimulatorControl } from '../control.ts';
import { assistantControls } from './assistant.ts';
import { channelsControls } from './channels.ts';
import { clockControls } from './clock.ts';
import { mailControls } from './mail.ts';
import { notificationsControls } from './notifications.ts';

export const controls: SimulatorControl[] = [
  ...assistantControls,
  ...channelsControls,
  ...clockControls,
  ...mailControls,
  ...notificationsControls,
];
