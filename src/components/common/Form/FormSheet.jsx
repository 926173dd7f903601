import {useEffectEvent, useLayoutEffect} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import useDisclosure from '../../../hooks/useDisclosure';
import Button from '../Button';
import Columns from '../Columns';
import ConfirmDialog from '../ConfirmDialog';
import Sheet from '../Sheet';
import {FormSubmitContext} from './FormSubmitContext';

/**
 * A sheet around a react-hook-form form. It resets to `defaultValues` when it
 * opens, closes after `onSubmit`, and asks before it discards typed text.
 */
export default function FormSheet({
  isVisible,
  defaultValues,
  submitLabel,
  secondaryButton,
  children,
  onSubmit,
  onClose,
  ...sheetProps
}) {
  const form = useForm({defaultValues});
  const {isDirty} = form.formState;
  const discardDialog = useDisclosure();

  const resetForm = useEffectEvent(() => form.reset(defaultValues));
  useLayoutEffect(() => {
    if (isVisible) {
      resetForm();
    }
  }, [isVisible]);

  const submitForm = form.handleSubmit(values => {
    onClose();
    onSubmit(values);
  });

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={isDirty ? discardDialog.open : onClose}
        footer={
          <Columns>
            {secondaryButton}
            <Button
              label={submitLabel}
              variant="primary"
              onPress={submitForm}
            />
          </Columns>
        }
        {...sheetProps}>
        <FormProvider {...form}>
          <FormSubmitContext value={submitForm}>{children}</FormSubmitContext>
        </FormProvider>
      </Sheet>
      <ConfirmDialog
        isVisible={discardDialog.isVisible}
        title="Discard your changes?"
        message="What you entered here has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={onClose}
        onClose={discardDialog.close}
      />
    </>
  );
}
