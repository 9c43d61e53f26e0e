import { usePermission } from '../../../tools/hooks/usePermission';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import FormSheet from '../../Common/FormSheet';
import ListRow from '../../Common/ListRow';
import Sheet from '../../Common/Sheet';
import CommentForm from './CommentForm';
import CommentRow from './CommentRow';

/** Lists a capture's comments newest first, so that a new one is in view without scrolling. */
const CommentsSheet = ({ capture, ...sheetProps }) => {
  const canEdit = usePermission('edit');
  const { t } = useTranslation();
  const Container = canEdit ? FormSheet : Sheet;

  return (
    <Container
      title={t('capture.comments.title')}
      subtitle={t('capture.comments.hint')}
      isPadded={false}
      footer={canEdit && <CommentForm captureId={capture.id} />}
      {...sheetProps}
    >
      {capture.comments.length === 0 && (
        <ListRow icon="chatbubbles-outline" title={t('capture.comments.empty')} isDisabled />
      )}
      {[...capture.comments].reverse().map((comment) => (
        <CommentRow key={comment.id} captureId={capture.id} comment={comment} />
      ))}
    </Container>
  );
};

export default CommentsSheet;
