import Card from '../Common/Card';
import CaptionsOption from './options/CaptionsOption';
import ExpiryOption from './options/ExpiryOption';
import LabelOption from './options/LabelOption';
import PasswordOption from './options/PasswordOption';
import ScopeOption from './options/ScopeOption';

/**
 * Edits a draft or a saved link. Each option takes `link`, `needsNetwork` and `onChange`, which
 * receives the changed request fields and may return a promise.
 */
const LinkOptions = (optionProps) => (
  <>
    <Card hasDividers>
      <PasswordOption {...optionProps} />
      <ExpiryOption {...optionProps} />
    </Card>
    <Card hasDividers>
      <ScopeOption {...optionProps} />
      <LabelOption {...optionProps} />
      <CaptionsOption {...optionProps} />
    </Card>
  </>
);

export default LinkOptions;
