import { createTeam, requestCode } from '../../dev/apiClient/accounts';
import { TEAM_NAME } from '../../dev/seed/logins';
import { createEmail, createTestAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { capturePage } from '../support/screenshots/capture';
import { LANGUAGE_TAGS } from '../support/variants';

for (const language of Object.keys(LANGUAGE_TAGS)) {
  test(`emails and join pages in ${language}`, async ({ server, openBrowser }) => {
    const admin = await createTeam(
      await createTestAccount(server, { locale: language }),
      TEAM_NAME,
    );
    const page = await openBrowser({ language });
    const captureLastEmail = async (address, state) => {
      const messages = await server.inbox.listMessages(address);
      await page.setContent(messages.at(-1).html);
      await capturePage(page, state);
    };
    const captureUrl = async (url, state) => {
      await page.goto(url);
      await capturePage(page, state);
    };

    await requestCode(server, admin.email);
    await captureLastEmail(admin.email, 'code-email');

    const email = createEmail('pat');
    const invite = await admin.api.post('/invites', { kind: 'email', role: 'member', email });
    await captureLastEmail(email, 'invite-email');
    await captureUrl(invite.url, 'join-as-member');
    const invitee = await createTestAccount(server, { email });
    await invitee.api.post('/invites/accept', { token: invite.token });
    await captureUrl(invite.url, 'join-used');

    const link = await admin.api.post('/invites', { kind: 'link', role: 'viewer' });
    await captureUrl(link.url, 'join-as-viewer');
    await admin.api.post(`/invites/${link.id}/revoke`);
    await captureUrl(link.url, 'join-revoked');
    await captureUrl(link.url.slice(0, -1), 'join-unknown');
  });
}
