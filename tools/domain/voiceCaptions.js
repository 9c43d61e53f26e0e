/** Whether a person wrote the caption. Otherwise it is the transcripts, one on each line. */
export const hasTypedCaption = ({ caption, voiceCaptions }) => {
  const transcripts = voiceCaptions.map(({ text }) => text).filter(Boolean);
  return caption !== '' && caption !== transcripts.join('\n');
};
