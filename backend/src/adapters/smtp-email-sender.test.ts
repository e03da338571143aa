import { createTransport } from 'nodemailer';

import { createSmtpEmailSender } from './smtp-email-sender';

jest.mock('nodemailer', () => ({ createTransport: jest.fn(() => ({ sendMail: jest.fn() })) }));

it.each([
  ['smtp://user:password@mail.clinic.example:587', true],
  ['smtp://localhost.clinic.example:587', true],
  ['smtp://127.0.0.1:2525', false],
  ['smtp://localhost:2525', false],
])('connects to %s with requireTLS %s', async (url, requireTLS) => {
  const email = { to: 'sam@example.com', subject: 'Subject', text: 'Text', html: '<p>Text</p>' };
  await createSmtpEmailSender(url, 'seaglass@example.com').send(email);
  expect(createTransport).toHaveBeenLastCalledWith(expect.objectContaining({ url, requireTLS }));
});
