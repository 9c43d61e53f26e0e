import { uploadAttachment } from '../../apiClient/attachments';

const ESTIMATE = `Item,Quantity,Unit,Total
Tear off shingles,24,square,1560.00
Architectural shingles,26,square,7020.00
Chimney flashing,1,each,480.00
`;

const SCOPE_OF_WORK = `Replace the north and west slopes down to the deck.
Reflash the chimney, and rehang 40 ft of gutter.
`;

export const seedAttachments = async ({ admin, projects }) => {
  const textsByName = { 'Estimate.csv': ESTIMATE, 'Scope of work.txt': SCOPE_OF_WORK };
  for (const [name, text] of Object.entries(textsByName)) {
    await uploadAttachment(admin, {
      projectId: projects.roof.id,
      name,
      content: Buffer.from(text),
    });
  }
};
