import { fetchPage } from '../../../tools/api/pagination';

it('takes a captive portal’s JSON for an unreachable server', async () => {
  const client = { get: async () => ({ data: { success: true } }) };

  await expect(fetchPage(client, '/trash')).rejects.toMatchObject({ code: 'unreachable' });
});
