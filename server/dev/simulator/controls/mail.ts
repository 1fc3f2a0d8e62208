import type { SimulatorControl } from '../control.ts';

const DISPLAYED_MAIL_COUNT = 20;

export const mailControls: SimulatorControl[] = [
  {
    id: 'mail',
    label: 'Mailbox',
    options: [
      { value: 'working', label: 'Working' },
      { value: 'unreachable', label: 'Unreachable' },
    ],
    getValue: ({ fakes }) => (fakes.mailer.isReachable ? 'working' : 'unreachable'),
    applyOption({ fakes }, value) {
      fakes.mailer.isReachable = value === 'working';
    },
    getLines: ({ fakes }) =>
      fakes.mailer.sentMails
        .slice(-DISPLAYED_MAIL_COUNT)
        .reverse()
        .map(({ to, subject, text }) => `To ${to}: ${subject}\n${text.replaceAll('\n\n', '\n')}`),
  },
];
