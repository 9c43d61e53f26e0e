import { useState } from 'react';
import { StyleSheet } from 'react-native';

import maxLengths from '../../../constants/maxLengths.json';
import { TOUCH_TARGET, typography } from '../../../constants/theme';
import { addComment } from '../../../tools/actions/editComments';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import { useUnsavedText } from '../../Common/FormSheet';
import IconButton from '../../Common/IconButton';
import TextField from '../../Common/TextField';
import { useAsyncAction } from '../../Common/useAsyncAction';

const LINE_HEIGHT = typography.body.lineHeight;
const MAX_VISIBLE_LINE_COUNT = 4;

const CommentForm = ({ captureId }) => {
  const session = useSession();
  const { t, getErrorMessage } = useTranslation();
  const [text, setText] = useState('');
  const { runAction: sendComment, error } = useAsyncAction(
    async () => {
      await addComment(session, { captureId, text });
      setText('');
    },
    { hasErrorToast: false },
  );

  useUnsavedText(text.trim() !== '');

  return (
    <TextField
      placeholder={t('capture.comments.field')}
      value={text}
      onChangeText={setText}
      multiline
      maxLength={maxLengths.CommentCreateRequest.text}
      error={error && getErrorMessage(error)}
      inputStyle={styles.input}
      trailing={
        <IconButton
          icon="arrow-up-circle"
          size={32}
          color="accent"
          label={t('capture.comments.send')}
          isDisabled={text.trim() === ''}
          onPress={sendComment}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: TOUCH_TARGET + (MAX_VISIBLE_LINE_COUNT - 1) * LINE_HEIGHT,
    paddingVertical: (TOUCH_TARGET - LINE_HEIGHT) / 2,
  },
});

export default CommentForm;
