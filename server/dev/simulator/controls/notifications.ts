import type { SimulatorControl } from '../control.ts';

const DISPLAYED_PUSH_COUNT = 5;

export const notificationsControls: SimulatorControl[] = [
  {
    id: 'push-gateway',
    label: 'Push notifications',
    options: [
      { value: 'reachable', label: 'Working' },
      { value: 'unreachable', label: 'Gateway down' },
    ],
    getValue: ({ fakes }) => (fakes.pushGateway.isReachable ? 'reachable' : 'unreachable'),
    applyOption({ fakes }, value) {
      fakes.pushGateway.isReachable = value === 'reachable';
    },
    getLines({ fakes }) {
      const lines = fakes.pushGateway.sentMessages.map(({ title, body }) => `${title}: ${body}`);
      return [...new Set(lines.reverse())].slice(0, DISPLAYED_PUSH_COUNT);
    },
  },
];
