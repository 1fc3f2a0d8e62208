import { z } from 'zod';
import { FAKE_MODEL_MODES, type FakeModelMode } from '../../fakes/model/fake-model.ts';
import type { SimulatorControl } from '../control.ts';

const MODE_LABELS: Record<FakeModelMode, string> = {
  normal: 'Answers',
  uncertain: 'Uncertain',
  slow: 'Slow',
  down: 'Down',
  invalid: 'Invalid output',
};

export const assistantControls: SimulatorControl[] = [
  {
    id: 'model',
    label: 'Fake model',
    options: FAKE_MODEL_MODES.map((mode) => ({ value: mode, label: MODE_LABELS[mode] })),
    getValue: ({ fakes }) => fakes.model.mode,
    applyOption({ fakes }, value) {
      fakes.model.mode = z.enum(FAKE_MODEL_MODES).parse(value);
    },
  },
];
