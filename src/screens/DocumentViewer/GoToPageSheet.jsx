import {useState} from 'react';
import Button from '../../components/common/Button';
import Sheet from '../../components/common/Sheet';
import TextField from '../../components/common/TextField';
import {formatNumber} from '../../domain/formats';
import {getWholeNumberError} from '../../domain/validation';

const EMPTY_INPUT = {text: '', error: null};

export default function GoToPageSheet({
  isVisible,
  pageCount,
  onGoToPage,
  onClose,
}) {
  const [input, setInput] = useState(EMPTY_INPUT);

  function submitPage() {
    const error = getWholeNumberError(input.text, 1, pageCount);
    if (error) {
      setInput({...input, error});
    } else {
      onClose();
      onGoToPage(Number(input.text));
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Go to page"
      footer={<Button label="Go" variant="primary" onPress={submitPage} />}
      onClose={onClose}
      onDismissed={() => setInput(EMPTY_INPUT)}>
      <TextField
        label="Page"
        labelDetail={`1 to ${formatNumber(pageCount)}`}
        value={input.text}
        error={input.error}
        inputMode="numeric"
        returnKeyType="go"
        autoFocus
        onChangeText={text => setInput({text, error: null})}
        onSubmitEditing={submitPage}
      />
    </Sheet>
  );
}
