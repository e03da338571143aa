import { renderConsolePage } from './console-page';

const MARKUP = '"><img src=x>';

it('shows markup in logins, mail and pushes as text', () => {
  const page = renderConsolePage({
    testLogins: [{ email: MARKUP, displayName: MARKUP, role: MARKUP }],
    mail: [
      { to: [MARKUP], subject: MARKUP, text: MARKUP, html: MARKUP, attachments: [], receivedAt: 0 },
    ],
    pushes: [{ userId: MARKUP, title: MARKUP, body: MARKUP, receivedAt: 0 }],
    offsetMs: 0,
  });

  expect(page).toContain('&quot;&gt;&lt;img src=x&gt;');
  expect(page).not.toContain('<img');
});
