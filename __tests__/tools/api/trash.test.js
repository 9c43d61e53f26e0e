import { fetchTrash } from '../../../tools/api/trash';

it('takes a captive portal’s JSON for an unreachable server', async () => {
  const client = { get: async () => ({ data: { success: true } }) };

  await expect(fetchTrash(client, {})).rejects.toMatchObject({ code: 'unreachable' });
});
