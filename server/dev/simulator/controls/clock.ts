import { addMinutes, format } from 'date-fns';
import { z } from 'zod';
import { parseInput } from '../../../src/http/validation.ts';
import { periodicTasks } from '../../../src/modules/index.ts';
import type { SimulatorControl } from '../control.ts';

const minutesSchema = z.coerce.number().positive().max(1_000_000);

export const clockControls: SimulatorControl[] = [
  {
    id: 'clock',
    label: 'Advance the server’s clock',
    options: [
      { value: '30', label: '30 min' },
      { value: '60', label: '1 hour' },
      { value: '360', label: '6 hours' },
      { value: '1440', label: '1 day' },
    ],
    async applyOption({ clock, dependencies }, minutes) {
      clock.setTime(addMinutes(clock.now(), parseInput(minutesSchema, minutes)));
      for (const task of periodicTasks) await task.run(dependencies);
    },
    getLines: ({ clock }) => [format(clock.now(), 'EEEE, d MMMM yyyy, HH:mm')],
  },
];
