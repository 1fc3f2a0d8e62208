import { z } from 'zod';
import { FAKE_ESPOCRM_API_KEY, FAKE_ESPOCRM_MODES } from '../../fakes/espocrm/api.ts';
import type { SimulatorControl } from '../control.ts';

const SHOWN_NOTE_COUNT = 3;

export const crmControls: SimulatorControl[] = [
  {
    id: 'crm',
    label: 'EspoCRM',
    options: [
      { value: 'normal', label: 'Works' },
      { value: 'down', label: 'Down' },
      { value: 'refuses_key', label: 'Refuses the key' },
    ],
    getValue: ({ fakes }) => fakes.espoCrm.mode,
    applyOption({ fakes }, value) {
      fakes.espoCrm.mode = z.enum(FAKE_ESPOCRM_MODES).parse(value);
    },
    getLines: ({ fakes: { espoCrm } }) => [
      `Address: ${espoCrm.baseUrl}`,
      `API key: ${FAKE_ESPOCRM_API_KEY}`,
      `Contacts: ${espoCrm.contacts.length}`,
      ...espoCrm.notes.slice(-SHOWN_NOTE_COUNT).map(({ post }) => post),
    ],
  },
];
